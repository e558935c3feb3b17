import { CREDITS } from './credits';

export interface Passage {
  heading: string;
  body: string;
}

export const LEAVE_SOONER =
  'Times are estimates. Leave the sun sooner if your skin feels warm or looks pink.';

export const DISCLAIMER: Passage[] = [
  {
    heading: 'Not medical advice',
    body: 'Noonglass gives general sun safety information. Some medicines and conditions make skin burn much faster, so ask a doctor if in doubt. Keep babies out of direct sun.',
  },
  { heading: 'Trust your skin first', body: LEAVE_SOONER },
];

export const PAGES = {
  disclaimer: { title: 'Disclaimer', passages: DISCLAIMER },
  estimate: {
    title: 'How the estimate works',
    passages: [
      {
        heading: 'The UV figure',
        body: 'Your phone works out the UV under a clear sky from the height of the sun, the usual ozone and haze for the month, the altitude and likely snow. It needs no signal. Thick cloud lowers the real figure. Broken cloud or a day of thin ozone can raise it.',
      },
      {
        heading: 'Your burn dose',
        body: 'Each skin type has a dose of UV that first turns it pink: 200, 250, 350, 450, 600 and 1,000 J/m² for types 1 to 6. Each point of UV index gives 1.5 J/m² a minute. The countdown follows the forecast hour by hour until that dose is reached.',
      },
      {
        heading: 'Sunscreen and the beach',
        body: 'Most people put on half as much sunscreen as its test assumes, so half the SPF is counted. The estimate assumes that you reapply every two hours and after swimming. Sand and water add a quarter to the dose.',
      },
      {
        heading: 'Tan mode',
        body: 'A tan session ends at half your burn dose, and keeps the day’s total within three quarters. Several short sessions with shade between them are gentler than one long one. No tan is free of skin damage.',
      },
      {
        heading: 'The day adds up',
        body: 'Sessions from earlier in the day are taken off the next one’s limit. Sun that you had without a session running is not counted.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    passages: [
      {
        heading: 'Everything stays on this phone',
        body: 'There is no account, no advertising, no tracking and no server. Your skin type, places and sessions are stored on this phone only, and are kept out of cloud backups.',
      },
      {
        heading: 'Location',
        body: 'Your approximate location is read only while the app is open, and is rounded to about a kilometre. It is used to name the place and work out its UV, both on the phone.',
      },
      {
        heading: 'Subscriptions',
        body: 'Purchases go through the App Store or Google Play, under their own privacy terms. Noonglass learns only which plan is active, and until when.',
      },
      {
        heading: 'Deleting your data',
        body: '“Delete all data” in Settings removes everything that Noonglass has stored.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    passages: [
      {
        heading: 'Using Noonglass',
        body: 'Noonglass is for your personal use, under the standard licence terms of the store that you got it from. Its figures are estimates and general information. They are not medical advice, and no promise that you will not burn.',
      },
      {
        heading: 'Noonglass Pro',
        body: 'Pro is a weekly or yearly subscription, charged to your store account when you confirm. It renews at the price shown unless you cancel at least 24 hours before the period ends. Cancel, or ask for a refund, through the store. Deleting the app or its data does not cancel it.',
      },
      {
        heading: 'When Pro ends',
        body: 'The Pro screens lock and the daily alerts stop. Your data stays, and a session that is running finishes with its alerts.',
      },
    ],
  },
  credits: { title: 'Data credits', passages: CREDITS },
} satisfies Record<string, { title: string; passages: Passage[] }>;

export type PageName = keyof typeof PAGES;
