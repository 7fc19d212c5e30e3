import type { CanDrive, LitColor, Severity } from '../types/guidance';

export interface Palette {
  isDark: boolean;
  page: string;
  surface: string;
  field: string;
  divider: string;
  /** Boundary of a control; at least 3:1 against `page`. */
  outline: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  danger: string;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: '#ffffff',
  surface: '#f8f8fd',
  field: '#f0f0f8',
  divider: '#e5e7eb',
  outline: '#868b9b',
  text: '#1a1b2e',
  secondaryText: '#4b5563',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  danger: '#b91c1c',
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#0a0b14',
  surface: '#111320',
  field: '#1a1d2e',
  divider: '#1e2038',
  outline: '#646b8a',
  text: '#e2e8f0',
  secondaryText: '#94a3b8',
  primary: '#818cf8',
  onPrimary: '#0a0b14',
  danger: '#f87171',
};

// The colors below are identical in both themes.

export const LAMP_COLORS: Record<LitColor, string> = {
  red: '#ff5449',
  amber: '#ffb020',
  green: '#34d772',
  blue: '#4d9fff',
  white: '#f1f5f9',
};

export const TILE_COLORS = {
  background: '#0a0b14',
  border: '#2b2f4f',
  badge: '#2b2f4f',
  badgeText: '#ffffff',
} as const;

export const VERDICT_COLORS: Record<CanDrive, { backgroundColor: string; color: string }> = {
  no: { backgroundColor: '#b91c1c', color: '#ffffff' },
  limited: { backgroundColor: '#fbbf24', color: '#1a1b2e' },
  yes: { backgroundColor: '#047857', color: '#ffffff' },
};

export const SEVERITY_COLORS: Record<Severity, string> = {
  stop: '#dc2626',
  caution: '#d97706',
  info: '#059669',
};

export const BACKDROP_COLOR = 'rgba(10, 11, 20, 0.6)';
