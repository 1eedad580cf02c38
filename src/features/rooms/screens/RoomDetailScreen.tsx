import type { StaticScreenProps } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Room } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import {
  Button,
  Card,
  CardList,
  Footer,
  MenuButton,
  MissingRowScreen,
  NameSheet,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
  StackHeader,
} from '@/shared/ui';

import { ApplyFooter } from '../components/ApplyFooter';
import { CalculationResult } from '../components/CalculationResult';
import { CalculatorSettings } from '../components/CalculatorSettings';
import { DimensionTiles } from '../components/DimensionTiles';
import { LinkedItemRow } from '../components/LinkedItemRow';
import { MeasurementSheet } from '../components/MeasurementSheet';
import { RoomDiagram } from '../components/RoomDiagram';
import { CALCULATOR_KINDS } from '../domain/itemQuantity';
import { useRoomDetail } from '../hooks/useRoomDetail';

/** `itemId` opens the calculator of that linked item. */
export type RoomDetailScreenProps = StaticScreenProps<{ roomId: string; itemId?: string }>;

interface FooterProps {
  /** Renders sections of other features at the end of the scrolling content. */
  footer?: (roomId: string) => ReactNode;
}

function RoomDetailContent({
  room,
  itemId,
  footer,
}: FooterProps & { room: Room; itemId?: string }): ReactNode {
  const { t } = useTranslation('rooms');
  const detail = useRoomDetail(room, itemId);
  const { calculator, calculation, canEdit, linkedItems, editedField } = detail;
  const shouldMeasure = !calculation && calculator.inputs.calcSurface !== 'custom';
  return (
    <Screen>
      <StackHeader title={room.name}>
        <MenuButton title={room.name} actions={detail.menuActions} />
      </StackHeader>
      <ScrollBody>
        <Card className="gap-1 p-3">
          <RoomDiagram room={room} inputs={calculator.inputs} />
          <DimensionTiles room={room} isReadOnly={!canEdit} onEdit={detail.setEditedField} />
        </Card>
        <SegmentedControl
          label={t('detail.calculator')}
          options={CALCULATOR_KINDS.map(value => ({ value, label: t(`kind.${value}`) }))}
          value={calculator.kind}
          onChange={calculator.selectKind}
        />
        <CalculatorSettings inputs={calculator.inputs} onChange={calculator.editInputs} />
        <CalculationResult room={room} inputs={calculator.inputs} result={calculation?.result} />
        {linkedItems.length > 0 && (
          <Section title={t('linked.title')}>
            <CardList>
              {linkedItems.map(item => (
                <LinkedItemRow key={item.id} room={room} item={item} />
              ))}
            </CardList>
          </Section>
        )}
        {footer?.(room.id)}
      </ScrollBody>
      {canEdit && calculation && (
        <ApplyFooter room={room} calculation={calculation} targetItem={calculator.targetItem} />
      )}
      {canEdit && shouldMeasure && (
        <Footer>
          <Button
            icon={Ruler}
            label={t('detail.addMeasurements')}
            onPress={detail.editMeasurements}
          />
        </Footer>
      )}
      {editedField && (
        <MeasurementSheet
          room={room}
          focusedField={editedField}
          onClose={() => detail.setEditedField(null)}
        />
      )}
      {detail.renameSheet.isOpen && (
        <NameSheet
          title={t('detail.rename')}
          initialValue={room.name}
          onSave={detail.renameRoom}
          onClose={detail.renameSheet.close}
        />
      )}
    </Screen>
  );
}

export function RoomDetailScreen({
  route,
  footer,
}: RoomDetailScreenProps & FooterProps): ReactNode {
  const { roomId, itemId } = route.params;
  const room = useRow('room', roomId);
  return room ? (
    <RoomDetailContent key={roomId} room={room} itemId={itemId} footer={footer} />
  ) : (
    <MissingRowScreen />
  );
}
