import { StyleSheet, useWindowDimensions } from 'react-native';

import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type ColorName, spacing } from '../../theme';

interface TableRow {
  label: string;
  caption?: string;
  cells: { text: string; color?: ColorName }[];
}

interface Props {
  rowHeading: string;
  columnHeadings: string[];
  rows: TableRow[];
}

const LABEL_WIDTH = 74;

export function FigureTable({ rowHeading, columnHeadings, rows }: Props) {
  const labelStyle = { width: LABEL_WIDTH * useWindowDimensions().fontScale };
  return (
    <ListCard>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.row}>
        {[rowHeading, ...columnHeadings].map((heading, index) => (
          <Text
            key={heading}
            variant="footnote"
            color="textTertiary"
            align={index > 0 ? 'right' : 'left'}
            style={index > 0 ? styles.cell : labelStyle}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {rows.map(({ label, caption, cells }) => (
        <Row
          key={label}
          accessible
          aria-label={[
            label,
            caption,
            ...cells.map(({ text }, index) => `${columnHeadings[index]} ${text}`),
          ]
            .filter(Boolean)
            .join(', ')}
          gap="xs"
          style={styles.row}
        >
          <Column style={labelStyle}>
            <Text variant="figureSmall">{label}</Text>
            {caption ? (
              <Text variant="footnote" color="textTertiary">
                {caption}
              </Text>
            ) : null}
          </Column>
          {cells.map(({ text, color }, index) => (
            <Text
              key={columnHeadings[index]}
              variant="figureSmall"
              color={color}
              align="right"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.cell}
            >
              {text}
            </Text>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md - 2 },
  cell: { flex: 1 },
});
