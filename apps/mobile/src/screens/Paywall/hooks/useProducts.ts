import { useEffect, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { sortProducts } from '../../../domain/billing/products';
import type { Product } from '../../../types/billing';

interface ProductQuery {
  /** Undefined while loading, and empty when the store returns no products or an error. */
  products?: Product[];
  reloadProducts: () => void;
}

export function useProducts(): ProductQuery {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[]>();
  const isLoading = products === undefined;

  useEffect(() => {
    if (!isLoading) return;
    billing
      .getProducts()
      .then(sortProducts)
      .then(setProducts, () => setProducts([]));
  }, [billing, isLoading]);

  return { products, reloadProducts: () => setProducts(undefined) };
}
