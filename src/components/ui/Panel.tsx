import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Down } from './Flow';
import { Words } from './Words';

/** A soft card. */
export function Panel({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]} {...rest} />;
}

/** A card of rows, with a hairline between them. */
export function RowPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** Gives other content the padding of a row. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().padded}>{children}</View>;
}

/** A titled part of a screen. */
export function Part({
  title,
  note,
  children,
}: {
  title: string;
  note?: string | null;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Down>
      <View style={styles.heading}>
        <Words as="heading" role="heading" aria-level={2}>
          {title}
        </Words>
        {note ? (
          <Words as="note" tone="inkSoft">
            {note}
          </Words>
        ) : null}
      </View>
      {children}
    </Down>
  );
}

const useStyles = paletteStyles((palette) => ({
  panel: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: `0 4px 14px ${palette.shadow}`,
  },
  padded: { padding: space.card, gap: space.item },
  clipped: { overflow: 'hidden' },
  rule: { height: 1, marginHorizontal: space.card, backgroundColor: palette.line },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.item,
  },
}));
