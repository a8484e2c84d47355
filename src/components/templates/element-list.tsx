import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { moveElement } from '@/domain/settings/template-edits';
import { useIsAdmin } from '@/hooks/use-is-admin';

interface ElementListProps<Element> {
  kind: 'tasks' | 'benchmarks' | 'checklists';
  elements: readonly Element[];
  maxCount: number;
  describeElement: (element: Element) => { subtitle?: string; trailing?: ReactNode };
  /** Called with no element to add one. */
  onEdit: (element?: Element) => void;
  /** Replaces `onEdit` for the roles that cannot edit. */
  onView?: (element: Element) => void;
  onReorder: (elements: Element[]) => void;
}

/** One of a template's ordered lists. */
export function ElementList<Element extends { id: string; name: string }>({
  kind,
  elements,
  maxCount,
  describeElement,
  onEdit,
  onView,
  onReorder,
}: ElementListProps<Element>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [isReordering, setIsReordering] = useState(false);
  const title = t(`templates.${kind}.title`);
  const onOpen = isAdmin ? onEdit : onView;
  const isFull = elements.length >= maxCount;

  function renderMoveButtons(name: string, index: number): ReactElement {
    return (
      <View className="-my-2.5 -mr-3 flex-row">
        <IconButton
          icon={ArrowUp}
          label={t('templates.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onReorder(moveElement(elements, index, index - 1))}
        />
        <IconButton
          icon={ArrowDown}
          label={t('templates.moveDown', { name })}
          isDisabled={index === elements.length - 1}
          onPress={() => onReorder(moveElement(elements, index, index + 1))}
        />
      </View>
    );
  }

  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="flex-row items-center justify-between">
        <SectionLabel>{`${title} · ${elements.length}`}</SectionLabel>
        {isAdmin && (isReordering || elements.length > 1) && (
          <Button
            label={t(isReordering ? 'common.done' : 'templates.reorder')}
            variant="link"
            className="-my-3 -mr-3"
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      <Card className="p-0">
        {elements.length === 0 && <ListRow title={t(`templates.${kind}.empty`)} tone="muted" />}
        {elements.map((element, index) => (
          <ListRow
            key={element.id}
            title={element.name}
            hasDivider={index > 0}
            {...describeElement(element)}
            {...(isReordering
              ? { trailing: renderMoveButtons(element.name, index) }
              : { onPress: onOpen && (() => onOpen(element)) })}
          />
        ))}
        {isAdmin && (
          <ListRow
            icon={Plus}
            title={t(`templates.${kind}.add`)}
            subtitle={isFull ? t('templates.listFull', { maxCount }) : undefined}
            tone="accent"
            trailing={null}
            isDisabled={isFull}
            hasDivider
            onPress={() => onEdit()}
          />
        )}
      </Card>
    </View>
  );
}
