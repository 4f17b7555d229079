import { useRef, useState } from 'react';

/** Holds the amount of an `AmountEntry` in a ref, so that a key press does not render the caller. */
export function useEnteredAmount() {
  const amountMinorRef = useRef(0);
  const [hasAmount, setHasAmount] = useState(false);

  return {
    hasAmount,
    getAmountMinor: () => amountMinorRef.current,
    setAmountMinor(amountMinor: number) {
      amountMinorRef.current = amountMinor;
      setHasAmount(amountMinor > 0);
    },
  };
}
