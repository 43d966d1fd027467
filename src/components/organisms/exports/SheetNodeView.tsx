import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FramedPhoto } from '@components/molecules/FramedPhoto';
import { getPaneSize } from '@domain/geometry';
import type { SheetNode, TextNode } from '@rendering/sheets/sheetNodes';
import { FONT_FAMILIES } from '@styles/fonts';
import { layout } from '@styles/layout';
import { SHEET_COLORS, SHEET_METRICS, SHEET_TEXT_STYLES } from '@styles/sheetStyles';

interface SheetNodeViewProps {
  node: SheetNode;
}

function renderText({ variant, segments, align }: TextNode): ReactElement {
  const { font, ...metrics } = SHEET_TEXT_STYLES[variant];
  const style = { ...metrics, fontFamily: FONT_FAMILIES[font], textAlign: align };
  return (
    <Text allowFontScaling={false} style={style}>
      {segments.map(({ text, change }, index) => (
        <Text key={index} style={change !== 'same' && styles[change]}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

/** Draws a PDF's layout on screen, as `buildSheetHtml` does for print. */
export function SheetNodeView({ node }: SheetNodeViewProps): ReactElement {
  switch (node.kind) {
    case 'text':
      return renderText(node);
    case 'pane':
      return (
        <View>
          <FramedPhoto
            remake={node.remake}
            crop={node.crop}
            width={node.width}
            borderRadius={SHEET_METRICS.paneRadius}
          />
          {node.markers.map(({ pinNumber, x, y }) => (
            <View key={pinNumber} style={[styles.paneMarker, { left: x, top: y }]}>
              <SheetNodeView node={{ kind: 'marker', pinNumber }} />
            </View>
          ))}
        </View>
      );
    case 'blankPane':
      return <View style={[styles.blankPane, getPaneSize(node.width)]} />;
    case 'marker':
      return (
        <View style={styles.marker}>
          <Text allowFontScaling={false} style={styles.markerNumber}>
            {node.pinNumber}
          </Text>
        </View>
      );
    case 'rule':
      return <View style={styles.rule} />;
    case 'row':
      return (
        <View style={[styles.row, { gap: node.gap }]}>
          {node.columns.map(({ width, content }, index) => (
            <View key={index} style={{ width }}>
              {content && <SheetNodeView node={content} />}
            </View>
          ))}
        </View>
      );
    case 'stack':
      return (
        <View style={{ gap: node.gap }}>
          {node.children.map((child, index) => (
            <SheetNodeView key={index} node={child} />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  added: { fontFamily: FONT_FAMILIES.bodyBold, color: SHEET_COLORS.addedText },
  removed: { textDecorationLine: 'line-through', color: SHEET_COLORS.removedText },
  row: { flexDirection: 'row' },
  rule: { height: SHEET_METRICS.ruleWidth, backgroundColor: SHEET_COLORS.rule },
  blankPane: { borderRadius: SHEET_METRICS.paneRadius, backgroundColor: SHEET_COLORS.blank },
  paneMarker: { position: 'absolute', margin: -SHEET_METRICS.markerSize / 2 },
  marker: {
    ...layout.center,
    width: SHEET_METRICS.markerSize,
    height: SHEET_METRICS.markerSize,
    borderRadius: SHEET_METRICS.markerSize / 2,
    borderWidth: SHEET_METRICS.markerBorderWidth,
    borderColor: SHEET_COLORS.markerBorder,
    backgroundColor: SHEET_COLORS.marker,
  },
  markerNumber: {
    fontFamily: FONT_FAMILIES.bodyBold,
    fontSize: SHEET_METRICS.markerFontSize,
    color: SHEET_COLORS.onMarker,
  },
});
