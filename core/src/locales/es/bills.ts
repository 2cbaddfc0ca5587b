export const bills = {
  errors: {
    bill_limit:
      'Una casa puede tener hasta %{limit} facturas sin pagar. Paga o elimina alguna antes.',
    bill_already_paid: 'Alguien ya marcó esta factura como pagada.',
    bill_is_paid: 'Esta factura está pagada. Deshaz el pago para modificarla.',
    bill_awaits_payment: 'Esta factura volverá cuando la anterior se marque como pagada.',
    bill_not_paid: 'Marca esta factura como pagada antes de repartirla.',
    bill_not_your_payment: 'Solo quien pagó o un admin puede deshacer un pago.',
    bill_people_changed: 'Alguien llegó o se fue desde que se fijó este reparto. Revísalo antes.',
    bill_amount_changed: 'Los importes de este reparto no suman lo que se pagó. Revísalo antes.',
  },
  notices: {
    bill_due: {
      title: 'Factura por pagar: %{name}',
      body: 'El pago de %{amount} vence el %{date}.',
    },
    bill_overdue: {
      title: 'Factura vencida: %{name}',
      body: 'El pago de %{amount} venció el %{date}.',
    },
    bill_paid: { title: 'Factura pagada: %{name}', body: '%{payer} pagó %{amount}.' },
  },
};
