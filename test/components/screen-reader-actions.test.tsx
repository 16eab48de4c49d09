import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import { SwipeToRemoveRow } from '@/components/ui/SwipeToRemoveRow';

test('a modal handles the escape gesture on a view that is not flattened', () => {
  const onClose = jest.fn();

  render(
    <ModalOverlay visible label="Photo" onClose={onClose}>
      <View />
    </ModalOverlay>
  );

  expect(screen.UNSAFE_getByProps({ onAccessibilityEscape: onClose }).props.collapsable).toBe(
    false
  );
});

test('a swipeable row declares only its labelled action', () => {
  render(
    <SwipeToRemoveRow
      leading={null}
      title="Coffee"
      removeLabel="Remove"
      onPress={jest.fn()}
      onRemove={jest.fn()}
    />,
    { wrapper: GestureHandlerRootView }
  );

  expect(screen.getByRole('button')).toHaveProp('accessibilityActions', [
    { name: 'remove', label: 'Remove' },
  ]);
});
