import { friendlyFormatIBAN, isSEPACountry } from 'ibantools';
import { toDecimalString } from '../money/formatMoney';
import { byteLength } from '../text/byteLength';

const MAX_SEPA_CENTS = 99_999_999_999;

interface BankTransfer {
  name: string;
  iban: string;
  amountMinor: number;
  currency: string;
  reference: string;
}

// Fields are told apart by line and measured in bytes, and banks refuse emoji in them.
function field(text: string, maxBytes: number): string {
  const letters = [...text.replace(/[^\p{L}\p{M}\p{N}\p{P}+]+/gu, ' ').trim()];
  while (byteLength(letters.join('')) > maxBytes) letters.pop();
  return letters.join('');
}

/** The text of an EPC069-12 code, which banking apps scan; null where SEPA cannot carry it. */
export function sepaQrText({
  name,
  iban,
  amountMinor,
  currency,
  reference,
}: BankTransfer): string | null {
  const payee = field(name, 70);
  if (
    currency !== 'EUR' ||
    amountMinor > MAX_SEPA_CENTS ||
    !isSEPACountry(iban.slice(0, 2)) ||
    !payee
  )
    return null;
  const amount = `EUR${toDecimalString(amountMinor, currency)}`;
  return ['BCD', '002', '1', 'SCT', '', payee, iban, amount, '', '', field(reference, 140)].join(
    '\n',
  );
}

export function spacedIban(iban: string | null): string {
  return friendlyFormatIBAN(iban ?? '') ?? '';
}
