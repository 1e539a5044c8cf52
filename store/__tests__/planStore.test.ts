import { memoryStorage } from '@/dev/standIns/memoryStorage';
import { createSubscriptionStandIn } from '@/dev/standIns/subscription';
import { createPlanStore } from '../planStore';

const WEEK = 7 * 24 * 3_600_000;

let storage, behaviour, service;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00Z') });
  storage = memoryStorage();
  behaviour = { getEntitlement: 'answers', purchase: 'succeeds' };
  service = createSubscriptionStandIn(storage, () => behaviour);
});

async function answered(request) {
  await jest.runAllTimersAsync();
  return request;
}

async function launch() {
  const store = createPlanStore(storage, service);
  store.getState().check();
  await jest.runAllTimersAsync();
  return store;
}

const standingAtLaunch = async () => (await launch()).getState().standing;

it('is free and not on sale without a service, whatever is cached', async () => {
  await service.setPlan('standard');
  await launch();
  service = undefined;
  expect((await launch()).getState()).toMatchObject({ standing: 'free', isOnSale: false });
});

it.each(['hangs', 'throws'])('keeps the plan for 7 days while the check %s', async (fault) => {
  await service.setPlan('standard');
  const { verifiedAt } = (await launch()).getState().entitlement;
  behaviour.getEntitlement = fault;
  jest.setSystemTime(verifiedAt + WEEK);
  expect(await standingAtLaunch()).toBe('paid');
  jest.setSystemTime(verifiedAt + WEEK + 1);
  expect(await standingAtLaunch()).toBe('unverified');
  behaviour.getEntitlement = 'answers';
  expect(await standingAtLaunch()).toBe('paid');
});

it('keeps the plan for 7 days after it expires', async () => {
  const entitlement = await service.setPlan('trial');
  service.getEntitlement = async () => entitlement;
  jest.setSystemTime(entitlement.expiresAt + WEEK);
  expect(await standingAtLaunch()).toBe('paid');
  jest.setSystemTime(entitlement.expiresAt + WEEK + 1);
  expect(await standingAtLaunch()).toBe('expired');
});

it('locks at once when the store says free', async () => {
  await service.setPlan('standard');
  await launch();
  await service.setPlan('free');
  expect(await standingAtLaunch()).toBe('free');
});

it.each(['refused', 'cancelled'])('changes nothing when a purchase is %s', async (outcome) => {
  behaviour.purchase = outcome;
  const store = await launch();
  const before = store.getState();
  expect(await answered(before.purchase('yearly'))).toBe(outcome);
  expect(store.getState()).toBe(before);
});

it('does not let a slow check undo a purchase', async () => {
  const free = await service.setPlan('free');
  service.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, 5000, free));
  const store = createPlanStore(storage, service);
  store.getState().check();
  expect(await answered(store.getState().purchase('yearly'))).toBe('started');
  expect(store.getState()).toMatchObject({
    standing: 'paid',
    entitlement: { period: 'yearly', trial: true },
  });
});

it.each([
  ['standard', 'answers', 'restored'],
  ['expired', 'answers', 'nothingToRestore'],
  ['standard', 'hangs', 'unreachable'],
])('restores %s from a store that %s as %s', async (plan, answer, outcome) => {
  await service.setPlan(plan);
  behaviour.getEntitlement = answer;
  expect(await answered(createPlanStore(storage, service).getState().restore())).toBe(outcome);
});
