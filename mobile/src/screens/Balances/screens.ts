// One download for all four: what separate ones share, such as the IBAN tables, loads at app start.
export { BalancesScreen } from './BalancesScreen';
export { PaymentDetailsScreen } from './PaymentDetailsScreen';
export { PaymentEditorScreen } from './PaymentEditorScreen';
export { StatementScreen } from './StatementScreen';
