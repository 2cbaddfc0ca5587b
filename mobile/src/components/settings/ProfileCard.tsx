import type { User } from '@evenhouse/core/contracts/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteAvatar, uploadAvatar } from '../../api/photosApi';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { t } from '../../locales';
import { useStyles, useTheme, type Theme } from '../../theme';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { UploadStatus } from '../photos/UploadStatus';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { toastError } from '../ui/toast';
import { Touchable } from '../ui/Touchable';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const upload = usePhotoUpload({ send: uploadAvatar, square: true });
  const title = t('settings.profile.changePhoto');
  return (
    <Card>
      <View style={styles.profile}>
        <Touchable aria-label={title} onPress={upload.choose} style={styles.round}>
          <Avatar name={user.displayName} url={user.avatarUrl} size={68} />
          <View style={[styles.round, styles.camera]}>
            <Icon name="camera" size={14} color={colors.text} />
          </View>
        </Touchable>
        <View style={styles.text}>
          <Label variant="title">{user.displayName}</Label>
          <Label variant="small" tone="muted">
            {user.email}
          </Label>
        </View>
      </View>
      <UploadStatus upload={upload} />
      <PhotoSourceSheet
        title={title}
        upload={upload}
        onRemove={user.avatarUrl ? () => deleteAvatar().catch(toastError) : undefined}
      />
    </Card>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    text: { flex: 1 },
    round: { borderRadius: radius.pill },
    camera: {
      position: 'absolute',
      right: -4,
      bottom: -4,
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
  });
