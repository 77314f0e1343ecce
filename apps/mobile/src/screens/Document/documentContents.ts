export const TERMS_SECTIONS = [
  { key: 'use', icon: 'school' },
  { key: 'plans', icon: 'sparkles' },
  { key: 'renewal', icon: 'repeat' },
  { key: 'lifetime', icon: 'infinite' },
  { key: 'refunds', icon: 'receipt' },
] as const;

export const PRIVACY_SECTIONS = [
  { key: 'device', icon: 'lock-closed' },
  { key: 'downloads', icon: 'cloud-download' },
  { key: 'purchases', icon: 'card' },
  { key: 'permissions', icon: 'notifications' },
  { key: 'deletion', icon: 'trash' },
] as const;

export const CREDITS = [
  {
    key: 'fluentEmoji',
    icon: 'image',
    title: 'Fluent Emoji',
    attribution: '© Microsoft Corporation. MIT License.',
  },
  {
    key: 'voice',
    icon: 'volume-high',
    title: 'CMU ARCTIC slt',
    attribution:
      '© Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology. CMU ARCTIC and BSD licences.',
  },
  {
    key: 'inter',
    icon: 'text',
    title: 'Inter',
    attribution: '© The Inter Project Authors. SIL Open Font License 1.1.',
  },
  {
    key: 'noto',
    icon: 'language',
    title: 'Noto Sans',
    attribution: '© The Noto Project Authors. SIL Open Font License 1.1.',
  },
  { key: 'ionicons', icon: 'shapes', title: 'Ionicons', attribution: '© Ionic. MIT License.' },
] as const;
