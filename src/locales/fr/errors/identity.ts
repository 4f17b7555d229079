export const identityErrors = {
  country_not_eligible:
    'Seuls les résidents de l’EEE et du Royaume-Uni peuvent ouvrir un compte',
  invalid_email: 'Saisissez une adresse e-mail comme nom@exemple.fr',
  invalid_phone: 'Saisissez un numéro de mobile valide',
  password_too_short: 'Utilisez au moins 8 caractères',
  password_too_long:
    'Utilisez au plus 72 caractères. Les lettres accentuées et les emoji comptent pour plusieurs.',
  invalid_credentials: 'L’adresse e-mail ou le mot de passe est incorrect',
  incorrect_password: 'Ce n’est pas votre mot de passe actuel',
  otp_incorrect: 'Ce code est incorrect. Vérifiez-le et réessayez.',
  otp_expired: 'Ce code a expiré. Demandez-en un nouveau.',
  otp_attempts_exceeded:
    'Trop de codes incorrects. Revenez en arrière et recommencez.',
  otp_resend_too_soon: 'Patientez une minute avant de demander un autre code',
  otp_limit_reached:
    'Nous avons envoyé trop de codes aujourd’hui. Réessayez demain.',
  verification_expired:
    'Cette étape a expiré. Revenez en arrière et recommencez.',
  email_in_use: 'Cette adresse e-mail est déjà liée à un compte Florin',
  phone_in_use: 'Ce numéro est déjà lié à un compte Florin',
  contact_unchanged: 'Votre compte utilise déjà ces coordonnées',
  enrollment_expired:
    'Nous devons vérifier votre identité avec un nouveau code',
  keys_already_registered:
    'Reconnectez-vous pour choisir un nouveau code de sécurité',
  nonce_reused: 'Nous avons déjà reçu cette demande',
  temporarily_restricted:
    'Par sécurité, cette action est suspendue pendant 24 heures après une réinitialisation du mot de passe',
  invalid_name: 'Saisissez votre nom tel qu’il figure sur votre pièce',
  invalid_address: 'Vérifiez cette partie de votre adresse',
  invalid_date_of_birth: 'Saisissez une date de naissance valide',
  under_minimum_age: 'Vous devez avoir au moins 18 ans pour ouvrir un compte',
  document_country_mismatch:
    'Utilisez une pièce délivrée par votre pays de résidence',
  image_invalid: 'Cette photo est illisible. Utilisez une image JPEG ou PNG.',
  image_too_large: 'Utilisez une photo de 10 Mo et 50 mégapixels au plus',
  kyc_already_submitted: 'Nous avons déjà reçu vos documents',
  kyc_attempts_exceeded:
    'Vous avez utilisé vos trois essais. Contactez l’assistance pour continuer.',
};
