import { BOT_COLOURS, BOT_ICONS } from '@lorefinch/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Icon } from '@/components/ui/content/Icon';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { size } from '@/theme';
import { useStyles } from './BotEditor.styles';
import type { BotFormPart } from './useBotForm';

/** The bot's avatar, which opens the icons when it is pressed, over a row of colours. */
export function LookPicker({ form: { control } }: BotFormPart) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: colour, onChange: setColour } = useController({ control, name: 'colour' }).field;
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;
  const [isPicking, setPicking] = useState(false);

  return (
    <View style={styles.look}>
      <Touchable
        aria-label={t('editor.chooseIcon')}
        onPress={() => setPicking(true)}
        style={styles.avatar}
      >
        <BotAvatar bot={{ colour, icon }} size={72} />
        <View style={styles.avatarBadge}>
          <Icon name="brush" size={14} tone="brand" />
        </View>
      </Touchable>

      <View role="radiogroup" aria-label={t('editor.colour')} style={styles.swatches}>
        {BOT_COLOURS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`editor.colours.${option}`)}
            aria-checked={option === colour}
            onPress={() => setColour(option)}
            style={styles.swatchTarget}
          >
            <View style={[styles.swatchRing, option === colour && { borderColor: option }]}>
              <View style={[styles.swatch, { backgroundColor: option }]} />
            </View>
          </Touchable>
        ))}
      </View>

      <Dialog visible={isPicking} title={t('editor.chooseIcon')} onClose={() => setPicking(false)}>
        <View style={styles.icons}>
          {BOT_ICONS.map((option) => (
            <Touchable
              key={option}
              aria-label={t(`editor.icons.${option}`)}
              aria-current={option === icon}
              feedback="wash"
              onPress={() => {
                setIcon(option);
                setPicking(false);
              }}
              style={styles.iconTarget}
            >
              {option === icon ? (
                <BotAvatar bot={{ colour, icon }} size={size.target} />
              ) : (
                <Icon name={option} size={26} tone="muted" />
              )}
            </Touchable>
          ))}
        </View>
      </Dialog>
    </View>
  );
}
