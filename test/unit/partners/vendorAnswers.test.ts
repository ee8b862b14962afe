import { httpVendor } from '../../../supabase/functions/_shared/partners/httpVendor.ts';
import { withCannedAnswer } from './cannedPartner.ts';

const requestId = 'ours';
const TOKEN = '01112222333344445555';

const requeryHearing = (report: object, status = 200) =>
  withCannedAnswer(Response.json({ requestId, ...report }, { status }), (at) => httpVendor(at).requery(requestId));
const verifyHearing = (details: object) =>
  withCannedAnswer(Response.json({ status: 'found', ...details }), (at) =>
    httpVendor(at).verify({ category: 'tv', provider: 'dstv', number: '7012345678' }),
  );
const catalogueHearing = (providers: object[]) =>
  withCannedAnswer(Response.json({ providers }), (at) => httpVendor(at).catalogue());

describe.each(['failed', 'no_such_request', 'delivered'])('"%s" is not believed', (status) => {
  test.each([400, 401, 404, 429, 500])('under HTTP %i', async (httpStatus) => {
    expect(await requeryHearing({ status }, httpStatus)).toMatchObject({ outcome: 'unknown' });
  });

  test.each([undefined, null, '', 'theirs'])('when it names the request %p', async (named) => {
    expect(await requeryHearing({ status, requestId: named })).toMatchObject({ outcome: 'unknown' });
  });
});

test.each([undefined, null, 'sunspots'])('a failure whose reason is %p counts as declined', async (reason) => {
  expect(await requeryHearing({ status: 'failed', reason })).toEqual({ outcome: 'failed', reason: 'declined' });
});

test.each([TOKEN, '0111-2222-3333-4444-5555', '+234 803 123 4567', 'AB12CD34EF56'])(
  'no detail repeats %s',
  async (secret) => {
    const withoutDigits = { detail: expect.stringMatching(/^\D+$/) };
    expect(await requeryHearing({ status: 'failed', message: `Reversed ${secret}` })).toMatchObject(withoutDigits);
    expect(await requeryHearing({ status: secret })).toMatchObject(withoutDigits);
    expect(await requeryHearing({ status: 'failed', requestId: secret })).toMatchObject(withoutDigits);
  },
);

describe('goods', () => {
  test.each([`Token : ${TOKEN}`, '0111-2222-3333-4444-5555', '0111 2222 3333 4444 5555'])(
    '%s is a token',
    async (token) => {
      expect(await requeryHearing({ status: 'delivered', token })).toEqual({ outcome: 'delivered', token: TOKEN });
    },
  );

  test.each(['N/A', '0111-2222', `${TOKEN}, ${TOKEN}`, 1e19, null, ' '])('%p is left out', async (token) => {
    expect(await requeryHearing({ status: 'delivered', token })).toEqual({ outcome: 'delivered' });
  });

  test('blank details spoil nothing beside them', async () => {
    const pins = [{ pin: '123456789012', serial: null }, { pin: '' }, null];
    const extraTokens = [
      { label: 'Bonus', token: 'N/A' },
      { label: 'Key', token: null },
      { label: null, token: TOKEN },
    ];
    expect(await requeryHearing({ status: 'delivered', reference: '\0', units: 9.5, pins, extraTokens })).toEqual({
      outcome: 'delivered',
      units: '9.5',
      pins: [{ pin: '123456789012' }],
      extraTokens: [{ label: 'Extra token', token: TOKEN }],
    });
  });

  test('a garbled key-change token keeps the order open', async () => {
    const answer = await requeryHearing({
      status: 'delivered',
      token: TOKEN,
      extraTokens: [{ label: 'Key change', token: '0111-22' }],
    });
    expect(answer).toEqual({ outcome: 'accepted', token: TOKEN });
  });
});

describe('Verify', () => {
  test('drops null, blank and senseless details, and tidies the rest', async () => {
    const blanks = { address: null, bouquet: ' ', dueDate: 'N/A', renewalKobo: 0, minimumKobo: '' };
    expect(await verifyHearing({ customerName: ' ADA  SAMPLE ', accountStatus: 'ACTIVE', ...blanks })).toEqual({
      outcome: 'found',
      details: { customerName: 'ADA SAMPLE', status: 'active' },
    });
  });

  test.each([
    ['2027-01-31', '2027-01-31'],
    ['2027-01-31T00:00:00', '2027-01-31'],
    ['2027-01-31 23:59:59.000', '2027-01-31'],
    ['2027-01-31T00:00:00+01:00', '2027-01-31'],
    ['2027-01-31T23:00:00Z', '2027-02-01'],
    ['2027-01-31T23:00:00+99:99', undefined],
    ['2027-02-30', undefined],
    ['01/02/2027', undefined],
    ['0001-01-01T00:00:00', undefined],
    ['1970-01-01T00:00:00Z', undefined],
  ])('reads the due date %s as %s', async (written, dueDate) => {
    expect(await verifyHearing({ dueDate: written })).toEqual({ outcome: 'found', details: { dueDate } });
  });

  test('takes an unknown status for unavailable, since the number may be fine', async () => {
    expect(await verifyHearing({ status: 'error' })).toEqual({ outcome: 'unavailable' });
  });
});

describe('a catalogue is refused whole', () => {
  const plan = { code: '1gb', name: '1GB', pricing: 'fixed', priceKobo: 500_00 };
  const mtn = { category: 'data', code: 'mtn', name: 'MTN', products: [plan] };

  test.each([
    ['nothing in it', []],
    ['a fixed product with no price', [{ ...mtn, products: [{ ...plan, priceKobo: undefined }] }]],
    ['a product code twice', [{ ...mtn, products: [plan, plan] }]],
    ['a provider twice', [mtn, mtn]],
  ])('when it has %s', async (_, providers) => {
    await expect(catalogueHearing(providers)).rejects.toThrow('breaks the contract');
  });

  test('but not when it is sound', async () => {
    expect(await catalogueHearing([mtn])).toEqual([mtn]);
  });
});

test('request ids start with the time in Lagos, and differ within one instant', () => {
  const vendor = httpVendor({ url: 'http://127.0.0.1', key: 'unused', timeoutMs: 1 });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-12-31T23:05:00Z'));
  const ids = [vendor.newRequestId(), vendor.newRequestId()];
  clock.mockRestore();
  expect(ids[0]).toMatch(/^202801010005[0-9a-f]{32}$/);
  expect(ids[0]).not.toBe(ids[1]);
});
