import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {selectPageUri} from '../../features/pages/pageFilesSlice';
import type {DraftPage} from '../../features/records/saveRecord';
import {useAppSelector} from '../../shared/store/hooks';
import {
  colors,
  iconColors,
  radii,
  type IconColorName,
} from '../../shared/theme';
import {Text} from '../../shared/ui';

type PageThumbnailProps = {
  page: DraftPage | undefined;
  size?: 'small' | 'medium' | 'cover';
  /** Tints the drawing that stands for a PDF or a missing page. */
  color?: IconColorName;
};

export const PageThumbnail = ({
  page,
  size = 'medium',
  color = 'sky',
}: PageThumbnailProps): ReactNode => {
  const {t} = useTranslation('pages');
  const uri = useAppSelector(state => page && selectPageUri(state, page.id));
  const isPdf = page?.mimeType === 'application/pdf';
  const {start, stroke} = iconColors[color];
  return (
    <View aria-hidden style={[styles.frame, styles[size]]}>
      {uri && !isPdf ? (
        <Image
          testID="page-thumbnail"
          source={{uri}}
          resizeMethod="resize"
          style={styles.image}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 66 88">
          <Rect x={10} y={13} width={28} height={8} rx={3} fill={stroke} />
          <Path
            d="M12 31h42M12 41h42M12 51h28M12 61h42M12 71h18"
            stroke={colors.trackStrong}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      )}
      {isPdf && (
        <Text
          variant="caption"
          align="center"
          style={[styles.pdfLabel, {backgroundColor: start}]}
        >
          {t('pdf')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.trackStrong,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  small: {width: 48, height: 63},
  medium: {width: 66, height: 87},
  cover: {width: '100%', aspectRatio: 1.6, borderRadius: radii.tile},
  // Taller than a cover frame, which therefore shows the top of the page.
  image: {width: '100%', aspectRatio: 3 / 4},
  pdfLabel: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
