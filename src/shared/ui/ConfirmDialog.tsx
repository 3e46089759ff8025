import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  actions: ButtonProps[];
  /** Called by Android's Back button. */
  onDismiss(): void;
}

/** A question that blocks the screen while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  actions,
  onDismiss,
}: ConfirmDialogProps): ReactNode {
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <ScrollView
        className="bg-black/60"
        contentContainerClassName="grow justify-center px-6 py-16">
        <Card role="alertdialog" className="gap-2 border border-border p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="foreground-secondary" className="pb-2">
            {message}
          </Text>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}
