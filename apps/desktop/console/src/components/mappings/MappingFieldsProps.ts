import type { Mapping } from '@levare/desktop/src/mapping/mapping'

export type MappingFieldsProps = { mapping: Mapping; onChange: (changes: Partial<Mapping>) => void }
