import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type TextInput as NativeTextInput } from 'react-native';

import { DecimalInput } from './DecimalInput';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useFittedText } from './useFittedText';
import { useAnnouncement } from '../lib/useAnnouncement';

const CARET_WIDTH = 2;
const INPUT_COMPONENTS = { text: TextInput, decimal: DecimalInput };

interface FormFieldProps extends Omit<TextInputProps, 'ref' | 'onFocus' | 'onBlur'> {
  label: string;
  type?: keyof typeof INPUT_COMPONENTS;
  error?: string;
  /** Text before and after the input, such as a currency symbol. */
  prefix?: string;
  suffix?: string;
  accessory?: ReactNode;
}

export function FormField({
  label,
  type = 'text',
  error,
  prefix = '',
  suffix = '',
  accessory,
  ...inputProps
}: FormFieldProps): ReactNode {
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { naturalWidth } = useFittedText(
    inputProps.value || inputProps.placeholder || '',
    'subheading'
  );
  useAnnouncement(error);

  const Input = INPUT_COMPONENTS[type];
  const validBorder = isFocused ? 'border-primary' : 'border-surface';
  return (
    <View className="gap-1">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={`flex-row items-center gap-2 rounded-button border-2 bg-surface px-3.5 py-1.5 ${error ? 'border-danger' : validBorder}`}>
        <View className="flex-1">
          <Text aria-hidden variant="caption" color="foreground-secondary">
            {label}
          </Text>
          <View className="min-h-7 flex-row flex-wrap content-center items-center">
            <Text variant="subheading">{prefix}</Text>
            <Input
              ref={inputRef}
              aria-label={label}
              variant="subheading"
              returnKeyType="done"
              // A number is as wide as its text, so that its unit follows it directly.
              style={
                type === 'decimal'
                  ? {
                      width: naturalWidth + CARET_WIDTH,
                      flexShrink: 1,
                      fontVariant: ['tabular-nums'],
                    }
                  : { flex: 1 }
              }
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              {...inputProps}
            />
            <Text variant="subheading">{suffix}</Text>
          </View>
        </View>
        {accessory}
      </Pressable>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger" className="px-4">
          {error}
        </Text>
      )}
    </View>
  );
}
