import { colors, spacing } from '@downroute/theme';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Divider } from './Section';
import { Column } from './Stack';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  trailing?: ReactNode;
  /** Adds a chevron. */
  onPress?: PressHandler;
}

export function ListRow({ title, subtitle, icon, iconColor, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} color={iconColor} />}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={16} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          thumbColor={colors.text}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}

/** A card whose children are separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
});
