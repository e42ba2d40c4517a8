/** What stands over an advert, and what a script was to fill in. */
export const EMPTY_LABEL =
	/^[\s–—-]*(?:advert(?:isement|ising)?|ads?|sponsored(?: content)?|anzeige|werbung|publicidade?|publicité|pubblicità|reklama|advertentie|annonse?|реклама|广告|広告|광고|(?:story|article) continues.{0,30}|continue reading.{0,20}|loading|\{\{.*\}\})[\s.:…–—-]*$/i;

/** "Read also:" or an arrow, before a link. */
export const POINTER = /^(?:[^.:]{2,30}:|[>»►▶→➤➡])/;

const APPEALS = [
	"newsletter|subscribe|sign up (?:for|to|here)|abonnier|abonnez|suscr[ií]b|inscreva|iscriviti|zapisz się|подпи[сш]",
	"follow (?:us|me|her|him|\\S+ (?:\\S+ )?on|@)|like us on|folgen? (?:sie )?uns|suivez|s[ií]guenos|seguici|obserwuj nas",
	"was this[^.]{0,20} (?:helpful|useful)|edit this page|share this|leave a comment|in the comments|click here|get in touch|contact us|email us|support (?:us|our)",
	"©|^copyright|rights reserved|rechte vorbehalten|droits réservés|derechos reservados|direitos reservados|prawa zastrzeżone|riproduzione riservata",
	"affiliate|earn a commission",
	"^(?:tags?|tagged|filed under|posted in|categor\\w+|schlagw\\S+|themen|etiquetas|tagi)(?::| in )",
];

/** How a site addresses its readers once an article has ended. */
export const APPEAL = new RegExp(APPEALS.join("|"), "i");
