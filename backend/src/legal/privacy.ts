import type { LegalDocument } from './page';

export const privacy: LegalDocument = {
  title: 'Privacy Policy',
  sections: {
    'What we store': [
      'Your account: your e-mail address, when you signed up, and a record of each sign-in that is still valid.',
      'Your work: routes with their start and end places and time zone; stops with their addresses, coordinates, labels, notes, time windows and customer phone numbers; when you arrived at and completed each stop; and territories. It is kept on your phone and on our server, so that it reaches your other phones.',
      'Imports: the file’s name, its row counts and why any rows failed. The file itself is read on your phone and is never uploaded.',
      'Support: the messages between you and us, which our support agents read along with your e-mail address.',
      'Pro: the store’s identifier for your purchase, its plan, its state and its dates. We never see your card.',
    ],
    'What we use and don’t keep': [
      'The addresses that you search for or import, and the coordinates of your stops, are sent to our server to find places and travel times. Our logs hold no addresses, coordinates, notes, phone numbers or e-mail addresses.',
      'Your location is read only when you ask the app to use it. It is stored only if you make it a start, an end or a stop. The app does not track you, and shows no advertising.',
      'To limit abuse we count recent requests, filed under a digest of your account, e-mail address or network address.',
    ],
    'Who else sees it': [
      'Our mail provider receives your e-mail address, to deliver sign-in codes. Your app store receives a random identifier for your account when you buy Pro.',
      'On a phone, the map is drawn by Apple or Google, who see which area you look at. Navigate hands a stop’s coordinates to your navigation app.',
      'Where crash reporting is switched on, errors are sent to Sentry, without any route contents or e-mail address.',
    ],
    'Deleting it': [
      'Delete account, on the Account tab, erases your account, work, messages and purchase records from our database at once, and clears the phone that you use to do it. The store keeps its own record of your purchases.',
    ],
  },
};
