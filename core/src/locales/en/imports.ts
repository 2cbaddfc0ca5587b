export const imports = {
  errors: {
    import_not_utf8:
      'This file is not UTF-8 text. Export it again, or save it from your spreadsheet as “CSV UTF-8”.',
    import_not_an_export:
      'This is not a Splitwise export: it needs a header, then rows of date, description, category, cost, currency and one column per person.',
    import_broken_quotes: 'Line %{line} has a quotation mark that is not closed properly.',
    import_too_many_rows: 'This file has more than %{limit} rows. Split it and import the parts.',
    import_too_many_people: 'This file has columns for more than %{limit} people.',
    import_needs_date_order:
      'Day and month cannot be told apart in “%{text}”. Choose what it means.',
    import_needs_rate: 'Some rows are in %{currency}. Give a rate or leave them out.',
    import_has_unreadable:
      'Line %{line} cannot be read. Mend the file, or choose to leave such rows out.',
    import_has_vanished:
      'Rows of an earlier import are missing from this file. Choose whether to remove them.',
    import_bad_matches: 'Match each column to a person of this house.',
    row_wrong_width: 'This row does not have one amount for each person.',
    row_bad_date: '“%{text}” is not a date.',
    row_bad_currency: '“%{text}” is not a currency code.',
    row_unreadable_amount: '“%{text}” is not an amount.',
    row_ambiguous_amount:
      '“%{text}” could mean thousands or decimals. Write it without a thousands mark.',
    row_no_cost: 'This row has no cost.',
    row_too_large: 'This row’s amount is too large.',
    row_other_currency: '“%{title}” is in %{currency}, so it needs a rate or stays out.',
    row_converted: '“%{title}” is converted from %{currency} at %{rate}.',
    row_no_effect: '“%{title}” names no payer and changes no balance, so it stays out.',
    row_unlisted_person:
      '“%{title}” involves someone who has no column. Their part goes to one extra former member.',
    row_several_payers: '“%{title}” has several payers and becomes one expense for each.',
    row_cost_adjusted:
      'The cost of “%{title}” does not fit its people’s amounts, so it follows those.',
    row_rounded: '“%{title}” has more decimals than %{currency} and is rounded.',
    row_title_shortened: 'The title is shortened to “%{title}”.',
  },
  notices: {
    import_added: {
      title: '%{actor} imported expenses',
      body: {
        one: '%{count} row was added to %{house}.',
        other: '%{count} rows were added to %{house}.',
      },
    },
    import_removed: {
      title: '%{actor} undid an import',
      body: {
        one: '%{count} row was removed from %{house}.',
        other: '%{count} rows were removed from %{house}.',
      },
    },
  },
};
