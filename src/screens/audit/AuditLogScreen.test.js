import {act, fireEvent, screen} from '@testing-library/react-native';
import {Refusal} from '../../../dev/fakeApi/Refusal';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressButton} from '../../../dev/testing/screenActions';
import {routes} from '../../constants/routes';

function buildPage(subjectName, nextCursor) {
  const entry = {
    id: subjectName,
    action: 'customer_edited',
    actorName: 'Ama Owusu',
    subjectName,
    changes: [],
    createdAt: '2027-02-15T08:00:00Z',
  };
  return {items: [entry], nextCursor};
}

function renderAuditLog(getSecondPage) {
  return renderScreen(routes.AuditLog, {
    role: 'admin',
    prepare: ({api}) =>
      api.stubRoute('GET /audit-entries', ({query}) =>
        query.cursor ? getSecondPage() : buildPage('Newer entry', 'page-2'),
      ),
  });
}

const refusePage = () => {
  throw new Refusal(503, 'unavailable');
};

async function scrollToEnd() {
  const row = await screen.findByText('Newer entry');
  await act(async () => fireEvent(row, 'endReached'));
}

test('appends the next page at the end of the list', async () => {
  await renderAuditLog(() => buildPage('Older entry'));

  await scrollToEnd();

  expect(await screen.findByText('Older entry')).toBeOnTheScreen();
  expect(screen.getByText('Newer entry')).toBeOnTheScreen();
});

test('does not request a failed page again by itself', async () => {
  const getSecondPage = jest.fn(refusePage);
  await renderAuditLog(getSecondPage);
  await scrollToEnd();
  await screen.findByText(/Could not update/);
  getSecondPage.mockClear();

  await scrollToEnd();

  expect(getSecondPage).not.toHaveBeenCalled();
});

test('loads a failed page on Show older', async () => {
  const getSecondPage = jest.fn(refusePage);
  await renderAuditLog(getSecondPage);
  await scrollToEnd();
  await screen.findByText(/Could not update/);
  getSecondPage.mockImplementation(() => buildPage('Older entry'));

  await pressButton('Show older');

  expect(await screen.findByText('Older entry')).toBeOnTheScreen();
});
