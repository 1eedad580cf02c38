import clsx from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View, type LayoutRectangle } from 'react-native';

import type { SingleChoiceProps } from './choice';
import { Text } from './Text';

export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = tabCenters[String(value)] ?? 0;

  // On a narrow screen or with large text, a link can select a tab that is out of view.
  useEffect(() => {
    if (stripWidth > 0)
      scrollView.current?.scrollTo({ x: Math.max(selectedCenter - stripWidth / 2, 0) });
  }, [selectedCenter, stripWidth]);

  const storeTabCenter = (tab: Value, { x, width }: LayoutRectangle): void =>
    setTabCenters(centers => ({ ...centers, [String(tab)]: x + width / 2 }));

  return (
    <View className="border-b border-border">
      <ScrollView
        ref={scrollView}
        horizontal
        onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row justify-between px-3.5">
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={String(option.value)}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={event => storeTabCenter(option.value, event.nativeEvent.layout)}
                className="min-w-11 items-center px-1.5 active:opacity-70"
              >
                <View
                  className={clsx(
                    'min-h-11 justify-center border-b-2',
                    isSelected ? 'border-primary' : 'border-transparent',
                  )}
                >
                  <Text
                    variant="secondaryStrong"
                    color={isSelected ? 'primary' : 'muted-foreground'}
                  >
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
