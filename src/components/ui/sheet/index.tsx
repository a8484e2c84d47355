import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';

import { SheetFrame, type SheetSize } from './sheet-frame';
import { SheetScrollView } from './sheet-scroll-view';
import { SheetWindow } from './sheet-window';

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 bg-warning-soft px-5 py-4">
      <Text role="alert" variant="subheading" tone="warning">
        {t('common.discardPrompt')}
      </Text>
      <View className="flex-row gap-3">
        <Button
          label={t('common.discard')}
          variant="destructive"
          className="flex-1"
          onPress={onDiscard}
        />
        <Button label={t('common.keepEditing')} className="flex-1" onPress={onKeep} />
      </View>
    </View>
  );
}

interface SheetProps {
  /** Omit it when the parent mounts the sheet only while it is open. */
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** The dialog's width on a tablet; `full` covers the screen on every device. */
  size?: SheetSize;
  /** Asks before closing, because the sheet holds unsaved input. */
  isDirty?: boolean;
  /** Pass false for content that scrolls itself or takes gestures. It then has no padding. */
  isScrollable?: boolean;
  /** Why the last request failed. It stays visible above the footer, wherever the body is scrolled. */
  error?: string | null;
  /** A row of buttons that stays visible below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  size = 'md',
  isDirty = false,
  isScrollable = true,
  error,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const bodyClassName = size === 'full' ? 'flex-1' : 'shrink grow-0';
  return (
    <SheetWindow title={title} onRequestClose={requestClose}>
      <SheetFrame size={size} onRequestClose={requestClose}>
        {/* The header and footer do not scroll, so their text must leave room for the body. */}
        <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
          <View className="flex-row items-start gap-2 py-2 pl-5 pr-2">
            <View className="min-h-13 flex-1 gap-0.5 pb-1.5 pt-[13px]">
              <Text role="heading" variant="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={X} tone="muted" label={t('common.close')} onPress={requestClose} />
          </View>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            {isScrollable ? (
              <SheetScrollView className={bodyClassName}>{children}</SheetScrollView>
            ) : (
              <View className={bodyClassName}>{children}</View>
            )}
          </MaxFontScaleContext>
          {error ? (
            <Banner tone="danger" icon={CircleAlert} title={error} className="rounded-none px-5" />
          ) : null}
          {isConfirmingDiscard ? (
            <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
          ) : (
            footer && (
              <View className="flex-row gap-3 border-t border-outline px-5 py-4">{footer}</View>
            )
          )}
        </MaxFontScaleContext>
      </SheetFrame>
    </SheetWindow>
  );
}

/**
 * The app's only modal. A sheet among another sheet's children opens on top of it. Any other
 * sheet that opens later takes its place until that one closes.
 */
export function Sheet({ isOpen = true, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}
