export const DATA_CREDITS = [
  'US Walmart, Sam’s Club and Costco locations: All the Places (CC0).',
  'Bass Pro Shops and Cabela’s locations: © 2024 Matt Stiles (MIT licence).',
  'Ontario locations: Ontario Ministry of Health. Contains information licensed under the Open Government Licence – Ontario.',
  'Some casino and store positions: Alternative Fuels Data Center.',
  'Report summaries: model-labelled summaries of public travel diaries and news pages. Each names the site of the author who made the observation.',
  'Towns: GeoNames (CC BY 4.0). Postal codes: federalgovernmentzipcodes.us and AggData. Borders and coastlines: Natural Earth (public domain).',
];
