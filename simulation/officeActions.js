import {setTimeout as sleep} from 'node:timers/promises';

async function voidPayment({office, journal, random}) {
  const payment = random.pickItem(journal.receipts);
  await office.client.post(`/payments/${payment.id}/void`, {
    reason: 'Entered twice',
  });
  journal.countFault('voidedPayment');
}

function pickWrite({journal, random}, entityName) {
  return random.pickItem(
    journal.writes.filter(({entity}) => entity === entityName),
  )?.record;
}

async function cancelAgreement(context) {
  const {office, journal, random} = context;
  await office.client.post(
    `/agreements/${pickWrite(context, 'agreement').id}/cancel`,
    {
      reason: 'Goods returned',
      outcome: random.pickItem(['mistake', 'returned']),
    },
  );
  journal.countFault('cancelledAgreement');
}

async function reassignAgreement(context) {
  const {office, random} = context;
  await office.client.post('/collector-assignments', {
    collectorId: random.pickItem(office.users).id,
    agreementIds: [pickWrite(context, 'agreement').id],
  });
}

async function confirmHandover(context) {
  const handover = pickWrite(context, 'handover');
  if (handover) {
    const countedPesewas =
      handover.declaredPesewas - context.random.pickItem([0, 50]);
    await context.office.client.post(`/handovers/${handover.id}/confirm`, {
      countedPesewas,
    });
  }
}

async function acceptReview({office, random}) {
  const review = random.pickItem(
    (await office.client.get('/reviews')).data.items,
  );
  if (review) {
    await office.client.post(`/reviews/${review.id}/resolve`, {
      resolution: 'accept',
      note: 'Checked with the agent',
    });
  }
}

async function deactivateWorker({office, journal, random}) {
  if (journal.areSignOutsEnabled) {
    const {id} = random.pickItem(office.users.slice(1));
    await office.setStatus(id, 'deactivated');
    journal.countFault('deactivatedWorker');
    await sleep(random.nextInteger(100, 600));
    await office.setStatus(id, 'active');
  }
}

async function revokeSession({office, journal, random}) {
  if (journal.areSignOutsEnabled) {
    const {id} = random.pickItem(office.users.slice(1));
    await office.client.post(`/workers/${id}/sign-out`);
    journal.countFault('revokedSession');
  }
}

async function restartServer({server, journal}) {
  await server.kill();
  await server.start();
  journal.countFault('serverKilled');
}

async function dropDatabaseConnections({server, journal}) {
  await server.database.dropConnections();
  journal.countFault('databaseDisconnected');
}

const ACTIONS = [
  ...Array(5).fill(voidPayment),
  ...Array(3).fill(acceptReview),
  ...Array(2).fill(confirmHandover),
  ...Array(2).fill(deactivateWorker),
  cancelAgreement,
  reassignAgreement,
  revokeSession,
  restartServer,
  dropDatabaseConnections,
];

/** Does one thing that an Admin, or the server's machine, might do next. */
export async function runOfficeAction(context) {
  if (context.journal.receipts.length === 0) {
    return;
  }
  try {
    await context.random.pickItem(ACTIONS)(context);
  } catch (error) {
    // The record may not have arrived yet, or the action may have been done already.
    if (!error.isAxiosError) {
      throw error;
    }
  }
}
