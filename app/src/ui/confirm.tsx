import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button';
import { Columns } from './layout';
import { Sheet } from './sheet';
import { TextSlot } from './text';
import { useRequiredContext } from './use-required-context';

interface ConfirmOptions {
  title: string;
  message?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setQueue((requests) => [...requests, { ...options, resolve }])),
    [],
  );
  const [request] = queue;

  function resolveRequest(isConfirmed: boolean): void {
    setQueue((requests) => requests.filter((other) => other !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <Columns>
              <Button
                variant="secondary"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => resolveRequest(false)}
              />
              <Button
                variant={request.destructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
              />
            </Columns>
          }
        >
          <TextSlot tone="muted">{request.message}</TextSlot>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question and resolves to whether the member confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
