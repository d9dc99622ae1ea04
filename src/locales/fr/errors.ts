import type { ApiErrorCode } from '@/services/api/api-error';
import type { FieldErrorReason } from '@/services/api/generated';

const codes: Record<ApiErrorCode, string> = {
  already_collected: 'Déjà retirée',
  basket_locked: 'Le prix et le créneau ne changent pas tant que des commandes sont en cours.',
  basket_unavailable: 'Ce panier n’est plus en vente.',
  body_too_large: 'Ce fichier ou ce texte est trop volumineux.',
  cancellation_closed: 'Il est trop tard pour annuler cette commande.',
  code_not_found: 'Code introuvable',
  email_taken: 'Un compte existe déjà avec cette adresse e-mail.',
  forbidden: 'Votre compte ne permet pas cette action.',
  internal_error: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
  invalid_credentials: 'Adresse e-mail ou mot de passe incorrect.',
  invalid_input: 'Certaines informations sont incorrectes. Vérifiez-les, puis réessayez.',
  invalid_transition: 'Cette action n’est plus possible, car le statut a changé.',
  network_error: 'Connexion impossible. Vérifiez votre réseau, puis réessayez.',
  not_found: 'Cette page n’existe pas ou n’est plus disponible.',
  order_expired: 'Le délai pour payer cette commande est écoulé.',
  order_refunded: 'Remboursée',
  own_offer: 'Vous ne pouvez pas commander vos propres offres.',
  partner_suspended: 'Ce compte partenaire est suspendu.',
  payment_pending: 'Votre paiement est en cours de vérification. Patientez un instant.',
  payments_unavailable: 'Le paiement est indisponible pour le moment.',
  pickup_time_over: 'L’heure de retrait est passée',
  rate_limited: 'Trop de tentatives. Réessayez dans quelques minutes.',
  sold_out: 'Tout juste épuisé',
  timeout: 'La réponse met trop de temps à arriver. Réessayez.',
  too_many_holds: 'Vous avez déjà trois réservations à payer. Payez-en une ou annulez-la.',
  too_many_products: 'Vous avez déjà 200 produits. Retirez-en un pour en ajouter un autre.',
  total_mismatch: 'Le total a changé. Vérifiez-le avant de payer.',
  unauthorized: 'Votre session a expiré. Reconnectez-vous.',
  unsupported_media_type: 'Choisissez une photo au format JPEG, PNG ou WebP.',
};

const fields: Record<FieldErrorReason, string> = {
  before_start: 'La fin doit être après le début.',
  discount_too_small: 'Il faut au moins 30 % de réduction.',
  in_past: 'Ce moment est déjà passé.',
  invalid: 'Cette valeur n’est pas valide.',
  required: 'Ce champ est obligatoire.',
  too_large: '{{limit}} au maximum.',
  too_long: '{{limit}} caractères au maximum.',
  too_short: '{{limit}} caractères au minimum.',
  too_small: '{{limit}} au minimum.',
};

export const errors = { codes, fields };
