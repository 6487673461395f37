import { useTranslation } from 'react-i18next'
import { ManualAddress } from '../components/connect/ManualAddress'
import { PairedPhones } from '../components/connect/PairedPhones'
import { PairingCode } from '../components/connect/PairingCode'
import { Backdrop } from '../components/layout/Backdrop'
import { Page } from '../components/layout/Page'

export function ConnectPage() {
  const { t } = useTranslation()
  return (
    <>
      <Backdrop />
      <Page title={t('connect.title')} subtitle={t('connect.subtitle')} aside={<ManualAddress />}>
        <PairingCode />
        <PairedPhones />
      </Page>
    </>
  )
}
