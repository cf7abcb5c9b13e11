import type { LegalDocument } from './page';

export const terms: LegalDocument = {
  title: 'Terms of Use',
  sections: {
    'The service': [
      'Multistop plans delivery routes. Routes, stops, optimizing, ETAs and driving are free, with no limit on the number of routes or stops.',
      'Addresses, visiting orders and ETAs are estimates made from map data, which can be wrong or out of date. They take no account of live traffic. Follow the road and the law before the app, and don’t handle your phone while driving.',
    ],
    'Your account and your data': [
      'You sign in with a code sent to your e-mail address, so keep that mailbox secure. What you enter stays yours. Enter customers’ details only if you are entitled to use them.',
    ],
    Pro: [
      'Pro adds importing stops from files, and territories. It is a monthly or yearly subscription, sold and billed by your app store at the price shown before you buy.',
      'It renews automatically until you cancel it in the store’s subscription settings, at least 24 hours before the period ends. After cancelling you keep Pro until the end of the period you paid for. A change of plan starts at the next renewal.',
      'A subscription gives Pro to one Multistop account, on every phone signed in to it. With no signal, Pro lasts until its expiry date, and 72 hours longer when a renewal was due.',
      'Refunds are decided by the store, and a refund of the current period ends Pro at once. When Pro ends, your routes, stops and territories are kept.',
    ],
    Leaving: [
      'You can delete your account at any time from the Account tab. Deleting the account or the app does not cancel a subscription: cancel it in the store.',
    ],
    'Map data': ['Map data © OpenStreetMap contributors, under the Open Database License.'],
  },
};
