import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Product } from '../../types';
import type { BuyResult } from '../app';
import { buy, restore, type RestoreResult } from '../subscription';
import { useApp } from './useApp';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useApp().services;
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

interface Checkout {
  outcome: BuyResult | RestoreResult | undefined;
  busy: 'buy' | 'restore' | null;
  buy: (productId: string) => void;
  restore: () => void;
}

export function useCheckout(): Checkout {
  const app = useApp();
  const { data, isPending, variables, mutate } = useMutation<BuyResult | RestoreResult, Error, string | null>(
    {
      mutationFn: (productId) => (productId === null ? restore(app) : buy(app, productId)),
    },
  );
  return {
    outcome: data,
    busy: isPending ? (variables === null ? 'restore' : 'buy') : null,
    buy: (productId) => mutate(productId),
    restore: () => isPending || mutate(null),
  };
}
