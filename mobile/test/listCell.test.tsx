import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../src/components/ui/ListCell';

it('never hands a late layout event to a row that has moved or gone', () => {
  const [before, after] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={before} />);
  const deliverLate = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<ListCell testID="cell" onLayout={after} />);
  deliverLate('moved');
  screen.rerender(<></>);
  deliverLate('gone');

  expect(before).not.toHaveBeenCalled();
  expect(after.mock.calls).toEqual([['moved']]);
});
