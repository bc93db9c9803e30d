import {screen} from '@testing-library/react-native';
import {Refusal} from '../../../dev/fakeApi/Refusal';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';
import {reviewStrings} from '../../constants/strings/review';

const REVIEW = {
  id: '5b0c9a52-6d5e-4d0b-9a43-0d6a1c1f7e01',
  kind: 'overpayment',
  entity: 'payment',
  agentName: 'Kofi Mensah',
  customerName: 'Akosua Boateng',
  amountPesewas: 70_000,
  creditPesewas: 20_000,
  reason: 'Wrong customer',
  createdAt: '2027-02-15T08:00:00Z',
};

function renderReviews(items, resolveReview) {
  return renderScreen(routes.Review, {
    role: 'admin',
    prepare: ({api}) => {
      api.stubRoute('GET /reviews', () => ({items}));
      api.stubRoute('POST /reviews/{id}/resolve', resolveReview);
    },
  });
}

async function saveDecision(resolveReview, note) {
  const {user} = await renderReviews([REVIEW], resolveReview);
  await user.press(await screen.findByRole('button', {name: 'Resolve'}));
  await user.press(screen.getByRole('radio', {name: 'Refunded'}));
  await user.paste(screen.getByLabelText('Note'), note);
  await user.press(screen.getByRole('button', {name: 'Save decision'}));
}

test.each(Object.keys(reviewStrings.kinds))(
  'explains %s with the agent’s name',
  async kind => {
    await renderReviews([{...REVIEW, kind}]);

    expect(await screen.findByText(/Kofi Mensah/)).not.toHaveTextContent(
      /undefined|_/,
    );
  },
);

test('requires a note', async () => {
  const resolveReview = jest.fn();

  await saveDecision(resolveReview, ' ');

  expect(await screen.findByText('Say why, in a few words.')).toBeOnTheScreen();
  expect(resolveReview).not.toHaveBeenCalled();
});

test('keeps the note when the server refuses the decision', async () => {
  await saveDecision(() => {
    throw new Refusal(409, 'already_resolved');
  }, 'Returned at the shop');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Someone has already resolved this.',
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(
    'Returned at the shop',
  );
});
