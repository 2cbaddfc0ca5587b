import type { Category } from '@evenhouse/core/contracts/expenses';
import { foldText } from '@evenhouse/core/text/foldText';

type Heading = Category | 'payment' | 'forgiven';

/** Splitwise's categories under ours. An export writes the first of each. */
const LABELS: Record<Heading, string> = {
  payment: 'Payment, Zahlung, Pago, Pagamento, Paiement, Płatność',
  forgiven: 'Forgiven debt',
  groceries:
    'Groceries, Lebensmittel, Comestibles, Alimentos, Supermercado, Courses, Épicerie, Alimentari',
  utilities: `Utilities, Electricity, Heat/gas, Water, Trash, TV/Phone/Internet, Nebenkosten, Strom,
    Heizung/Gas, Wasser, Müll, TV/Telefon/Internet, Electricidad, Agua, Électricité, Eau`,
  rent: 'Rent, Mortgage, Miete, Hypothek, Alquiler, Hipoteca, Loyer, Affitto, Aluguel, Czynsz',
  household: `Household supplies, Household, Home, Furniture, Cleaning, Maintenance, Electronics,
    Haushalt, Haushaltsgegenstände, Möbel, Reinigung, Muebles, Limpieza, Meubles, Nettoyage`,
  fun: `Entertainment, Fun, Dining out, Games, Movies, Music, Sports, Liquor, Unterhaltung,
    Restaurant, Spiele, Kino, Musik, Sport, Entretenimiento, Restaurantes, Juegos, Jeux, Cinéma`,
  other: 'General',
};

const HEADINGS = new Map(
  Object.entries(LABELS).flatMap(([heading, labels]) =>
    labels.split(/,\s+/).map((label) => [foldText(label), heading as Heading] as const),
  ),
);

export function headingOf(label: string): Heading {
  // As in "Utilities - Other".
  return HEADINGS.get(foldText(label.split(' - ')[0] ?? '')) ?? 'other';
}

export function labelOf(heading: Heading): string {
  return LABELS[heading].split(',')[0] ?? '';
}
