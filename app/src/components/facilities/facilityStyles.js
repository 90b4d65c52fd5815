export const typeIcons = {
  toilet: 'toilet',
  water_point: 'droplet',
  urinal: 'urinal',
  medical_booth: 'briefcase-medical',
  helpdesk: 'info',
};

export const featureIcons = {
  wheelchair: 'accessibility',
  ramp: 'ramp',
  braille: 'braille',
  female_attendant: 'venus',
};

export const statusStyles = {
  clean: {icon: 'sparkles', tone: 'accent', pinColor: 'accent'},
  needs_attention: {
    icon: 'triangle-alert',
    tone: 'warning',
    pinColor: 'warning',
  },
  dirty: {icon: 'circle-x', tone: 'danger', pinColor: 'textDanger'},
  unknown: {icon: 'clock', tone: 'neutral', pinColor: 'textSecondary'},
};
