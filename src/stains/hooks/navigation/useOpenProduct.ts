import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { ProductId } from '@/stains/interfaces/product.interface';

/** The returned function is stable, so that memoized rows do not re-render. */
export function useOpenProduct(caseId?: string): (productId: ProductId) => void {
  const navigation = useNavigation();
  return useCallback(
    productId => {
      Keyboard.dismiss();
      // navigate would replace the params of the product that links to this one.
      navigation.dispatch(StackActions.push('Product', { productId, caseId }));
    },
    [navigation, caseId]
  );
}
