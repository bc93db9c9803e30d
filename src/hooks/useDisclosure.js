import {useMemo, useState} from 'react';

export function useDisclosure(isInitiallyOpen = false) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  return useMemo(
    () => ({
      isOpen,
      open: () => setIsOpen(true),
      close: () => setIsOpen(false),
    }),
    [isOpen],
  );
}
