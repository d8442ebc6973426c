import {
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

const COUNTRY = 'PH';

export const NATIONAL_EMERGENCY_NUMBER = '911';

/** libphonenumber-js rejects a tab or a narrow space, which pasted numbers can hold. */
function parseNumber(text: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(text.replace(/\s/g, ' '), COUNTRY);
}

/** Returns the E.164 form of a mobile number of the province's country, otherwise null. */
export function parseMobileNumber(text: string): string | null {
  const phoneNumber = parseNumber(text);
  const isMobile = phoneNumber?.country === COUNTRY && phoneNumber.getType() === 'MOBILE';
  return isMobile ? phoneNumber.number : null;
}

/** Returns the first mobile number within longer text, such as a forwarded SMS, otherwise null. */
export function findMobileNumber(text: string): string | null {
  const matches = findPhoneNumbersInText(text, COUNTRY);
  return matches.map((match) => parseMobileNumber(match.number.number)).find(Boolean) ?? null;
}

/** Returns the E.164 form of any valid number, landlines and other countries included. */
export function parseContactNumber(text: string): string | null {
  const phoneNumber = parseNumber(text);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Short numbers such as 911 are returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parseNumber(phone);
  if (!phoneNumber?.isValid()) return phone;
  return phoneNumber.format(phoneNumber.country === COUNTRY ? 'NATIONAL' : 'INTERNATIONAL');
}
