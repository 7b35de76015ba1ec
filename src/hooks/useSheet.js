// The open state of one sheet: spread `props` on it and call `open`.
import { useState } from 'react';

export function useSheet() {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  return { open: () => setVisible(true), close, props: { visible, onClose: close } };
}
