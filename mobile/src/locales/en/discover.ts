export const discover = {
  title: 'Discover',
  show: 'Show',
  filters: { all: 'All', offer: 'Offers', event: 'Events', blog: 'Blog' },
  types: { offer: 'Offer', event: 'Event', blog: 'Blog', banner: 'Ad' },
  emptyTitle: 'Nothing here yet',
  emptyMessage:
    'Offers, events and articles for shared homes will appear here. Look in again soon.',
  howToClaim: 'How to claim',
  code: 'Discount code',
  copyCode: 'Copy the discount code',
  validUntil: 'Valid until %{date}',
  when: 'When',
  where: 'Where',
  open: {
    offer: 'Get the offer',
    event: 'Open the event page',
    blog: 'Read on',
    banner: 'Learn more',
  },
  adLabel: 'Ad: %{title}. %{summary}',
  removeAds: 'Remove ads',
};
