import { refusal } from '@fieldops/domain/refusals';
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

/** One spelling for each number, so that one person has one account. */
export function normalPhone(typed: string, country: CountryCode | undefined): string {
  const number = parsePhoneNumberFromString(typed, country);
  if (!number?.isPossible())
    throw refusal('invalid', 'Enter the whole phone number with its country code, like +1 202 555 0143.');
  return number.number;
}
