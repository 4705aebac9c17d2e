import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '@shared/lib/i18n/i18n';
import { Sheet } from '@shared/ui/Sheet';
import { Box } from '@shared/ui/Stacks';

import { listTemplates } from '../lib/listTemplates';
import { useMapCreation } from '../model/useMapCreation';
import { TemplateCard } from './TemplateCard';

type Props = { onClose: () => void };

export function TemplateSheet({ onClose }: Props) {
  const { t } = useTranslation('library');
  const { openTemplateMap } = useMapCreation();
  const language = getLanguage();
  const templates = useMemo(() => listTemplates(language), [language]);

  return (
    <Sheet isOpen title={t('templates')} onClose={onClose}>
      <Box flexDirection="row" flexWrap="wrap" margin={-6}>
        {templates.map(template => (
          <Box key={template.name} width="50%" padding={6}>
            <TemplateCard
              template={template}
              onPress={() => {
                onClose();
                openTemplateMap(template.content);
              }}
            />
          </Box>
        ))}
      </Box>
    </Sheet>
  );
}
