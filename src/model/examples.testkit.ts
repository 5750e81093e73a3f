import google from "google-libphonenumber";

const { PhoneNumberFormat, PhoneNumberType, PhoneNumberUtil } = google;
const util = PhoneNumberUtil.getInstance();

/** Every region's example numbers, from Google's own library: not the one that the app uses. */
export const EXAMPLES = util.getSupportedRegions().flatMap((region) =>
  ["FIXED_LINE", "MOBILE", "TOLL_FREE"].flatMap((type) => {
    const number = util.getExampleNumberForType(region, PhoneNumberType[type]);
    if (!number) return [];
    return {
      region,
      type,
      code: String(number.getCountryCode()),
      trunk: util.getNddPrefixForRegion(region, true) ?? "",
      digits: util.getNationalSignificantNumber(number),
      national: util.format(number, PhoneNumberFormat.NATIONAL).replace(/[./]/g, "-"),
      international: util.format(number, PhoneNumberFormat.INTERNATIONAL).replace(/[./]/g, "-"),
    };
  }),
);
