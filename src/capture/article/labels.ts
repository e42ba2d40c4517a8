/** What is left of an advert, a poll or a row of buttons, and what a script was to fill in. */
export const EMPTY_LABEL =
	/^[\s–—-]*(?:advert(?:isement|ising)?|ads?|sponsored(?: content)?|anzeige|werbung|publicidade?|publicité|pubblicità|reklama|advertentie|annonse?|реклама|广告|広告|광고|(?:story|article) continues.{0,30}|continue reading.{0,20}|loading|share(?: this\w*)?|(?:image|photo) \d+ of \d+|was this.{0,20} (?:helpful|useful)\?|\{\{.*\}\})[\s.:…–—-]*$/i;

/** "Read also:" or an arrow, before a link. */
export const POINTER = /^(?:[^.:]{2,30}:|[>»►▶→➤➡])/;

/** A sentence that leads up to a list. */
export const LEAD_IN =
	/[:：]$|\b(?:the following|as follows|below|these|here are|folgende\w*|suivant\w*|siguientes?|seguintes?|seguenti|volgende)\b|następując|следующи|以下|如下|次の|下列|다음/i;

/** How a site, and not an author, introduces its other pages. */
export const SITE_LABEL =
	/^(?:related|more|most|trending|share)\b|read (?:also|more|next)|also (?:read|like|enjoy)|be interested|lesen sie|mehr zum|interess?(?:ieren|ar|er)|lire aussi|(?:lee|leia) tamb|leggi anche|(?:czytaj|zobacz) (?:też|także|również)|читайте также|関連記事/i;

/** The credit for a picture that stands elsewhere. */
export const PICTURE_CREDIT =
	/^(?:(?:ph|f)otos?|images?|imagen|\w*bild(?:er|quelle|nachweis)?|zdjęcie)(?: [^\s\d]+)? ?:/i;

/** What a site asks of its readers, beside a link, once an article has ended. */
export const APPEAL = new RegExp(
	[
		"newsletter|subscribe|sign up|abonnier|abonnez|suscr[ií]b|inscreva|iscriviti|zapisz się|подпи[сш]",
		"^follow (?!the\\b|these\\b|this\\b)|(?:follow|like) (?:us|me|her|him)|folgen? (?:sie )?uns|suivez|s[ií]guenos|seguici|obserwuj",
		"share this|leave a comment|contact us|email us|support (?:us|our)|edit this page|affiliate link",
		"^(?:tags?|tagged|filed under|posted in|categor\\w+|schlagw\\S+|themen|etiquetas|tagi)\\b",
	].join("|"),
	"i",
);
