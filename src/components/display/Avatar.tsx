import {sumBy} from 'lodash';
import {Image, StyleSheet, View} from 'react-native';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {getPhotoSource} from '../../core/files/downloadThunks';
import {selectRecord} from '../../core/resources/resourceSelectors';
import {selectUser} from '../../core/session/sessionSlice';
import {getInitials} from '../../domain/text';
import {useAppSelector, useDownload} from '../../hooks';
import {avatarColors, radii, useTheme} from '../../theme';
import type {ColorName} from '../../theme';
import {Text} from './Text';

/** Gives each ID a stable colour pair. */
export function getAvatarColors(id: string): (typeof avatarColors)[number] {
  return avatarColors[sumBy([...id], character => character.charCodeAt(0)) % avatarColors.length];
}

interface AvatarProps {
  userId: string;
  size?: number;
  /** Shows this local image instead of the stored photo, or with null the initials. */
  photoUri?: string | null;
}

/** Shows the signed-in user or a member of the active band. */
export function Avatar({userId, size = 40, photoUri}: AvatarProps) {
  const profile = useAppSelector(state => {
    const user = selectUser(state);
    return user?.id === userId ? user : selectRecord(state, 'members', userId);
  });
  const download = useDownload(profile?.photoUrl ? getPhotoSource(profile.photoUrl) : undefined);
  const storedUri = download?.status === 'stored' ? download.uri : null;
  const uri = photoUri === undefined ? storedUri : photoUri;
  // Colours go round in the order of joining, so that the members of a small band all differ.
  const joinIndex = useAppSelector(state =>
    selectActiveMembers(state).findIndex(member => member.userId === userId),
  );
  const {background, text} =
    joinIndex < 0 ? getAvatarColors(userId) : avatarColors[joinIndex % avatarColors.length];
  const initials = getInitials(profile?.displayName ?? '');
  const isSmall = size < 30;
  const fontSize = Math.round(size * (isSmall ? 0.42 : 0.36));
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor: background}]}>
      <Text
        weight="semiBold"
        allowFontScaling={false}
        style={{color: text, fontSize, lineHeight: fontSize * 1.5}}>
        {isSmall ? [...initials][0] : initials}
      </Text>
      {uri && <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

interface AvatarStackProps {
  userIds: string[];
  size?: number;
  maxCount?: number;
  /** The colour behind the stack. */
  ringColor?: ColorName;
}

export function AvatarStack({
  userIds,
  size = 24,
  maxCount = 5,
  ringColor = 'surface',
}: AvatarStackProps) {
  const {colors} = useTheme();
  return (
    <View style={styles.stack}>
      {userIds.slice(0, maxCount).map((userId, index) => (
        <View
          key={userId}
          style={[styles.ring, index > 0 && styles.overlap, {backgroundColor: colors[ringColor]}]}>
          <Avatar userId={userId} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  stack: {flexDirection: 'row'},
  ring: {borderRadius: radii.pill, padding: 2},
  overlap: {marginLeft: -8},
});
