import { inviteLink } from '@evenhouse/core/contracts/invites';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { publicUrl } from '../../api/publicUrl';
import { useHouse } from '../../hooks/useHouse';
import { formatMoment, t } from '../../locales';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/shareText';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Label } from '../ui/Label';
import { QrCode } from '../ui/QrCode';
import { toastError } from '../ui/toast';

interface InviteLinkCardProps {
  code: string;
  expiresAt: string;
  personal?: boolean;
}

export function InviteLinkCard({ code, expiresAt, personal }: InviteLinkCardProps): ReactElement {
  const house = useHouse().house.name;
  const link = inviteLink(publicUrl(), code);
  const message = t(personal ? 'houses.invite.sharePersonal' : 'houses.invite.shareHouse', {
    house,
    code,
    link,
  });
  return (
    <Card>
      <Label align="center">{t('houses.invite.scan')}</Label>
      <QrCode value={link} label={t('houses.invite.qr')} size={186} />
      <View>
        <Label selectable variant="smallStrong" align="center">
          {link}
        </Label>
        <Label variant="small" tone="muted" align="center">
          {t('houses.invite.validUntil', { moment: formatMoment(expiresAt) })}
        </Label>
      </View>
      <View style={styles.buttons}>
        <Button
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(message).catch(toastError)}
          style={styles.button}
        />
        <Button
          variant="tinted"
          label={t('houses.invite.copyLink')}
          onPress={() => copyText(link)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
