import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { ProBadge } from '../components/ProBadge';
import { Row } from '../components/Row';
import { Sheet, useSheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useOverlayStore, type Dialog, type DialogOption } from './overlayStore';

function OptionAccessory({ option }: { option: DialogOption }) {
  if (option.isLocked) {
    return <ProBadge />;
  }
  return option.isSelected ? <Icon icon={Check} tone="accent" /> : null;
}

/** An option that a button can show in full. */
function isPlainOption({ detail, isLocked, isSelected }: DialogOption): boolean {
  return detail === undefined && !isLocked && isSelected === undefined;
}

interface DialogOptionsProps {
  options: readonly DialogOption[];
  onChoose(value: unknown): void;
}

function DialogOptions({ options, onChoose }: DialogOptionsProps) {
  // A card with one row would look like a text field.
  const onlyOption = options.length === 1 ? options[0] : undefined;
  if (onlyOption && isPlainOption(onlyOption)) {
    return (
      <Button
        label={onlyOption.label}
        icon={onlyOption.icon}
        variant={onlyOption.isDestructive ? 'danger' : 'primary'}
        isDisabled={onlyOption.isDisabled}
        onPress={() => onChoose(onlyOption.value)}
      />
    );
  }
  return (
    <Card hasDividers>
      {options.map((option) => (
        <Row
          key={option.label}
          icon={option.icon}
          label={option.label}
          detail={option.detail}
          tone={option.isDestructive ? 'danger' : 'text'}
          isDisabled={option.isDisabled}
          isChecked={option.isSelected}
          accessory={<OptionAccessory option={option} />}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </Card>
  );
}

function DialogSheet({ dialog, onClose }: { dialog: Dialog; onClose(value: unknown): void }) {
  const chosenValue = useRef<unknown>(null);
  const sheet = useSheet(() => onClose(chosenValue.current));

  // The buttons still receive taps while the sheet slides out.
  const chooseValue = useSingleFlight((value: unknown) => {
    chosenValue.current = value;
    return sheet.close();
  });

  return (
    <Sheet sheet={sheet} label={dialog.title} size="auto">
      <View className="gap-1 px-4 pb-1">
        <Text variant="heading" role="heading" className="text-center">
          {dialog.title}
        </Text>
        {dialog.message !== undefined && (
          <Text variant="label" weight="medium" tone="textMuted" className="text-center">
            {dialog.message}
          </Text>
        )}
      </View>
      <DialogOptions options={dialog.options} onChoose={chooseValue} />
      <Button label={dialog.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => chooseValue(null)} />
    </Sheet>
  );
}

/** Presents the dialogs of `useDialog` as sheets, above any open sheet. */
export function DialogHost() {
  const store = useOverlayStore();
  const dialog = useStore(store, (state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const closeDialog = (value: unknown) => {
    store.setState({ dialog: null });
    dialog.resolve(value);
  };
  return <DialogSheet key={dialog.id} dialog={dialog} onClose={closeDialog} />;
}
