const COOKIES = "(?:cookie|ciastecz|çerez|куки|쿠키|クッキー|eväste|kakor|informasjonskaps)";

/** What walls say to the visitor. An article about the same things speaks of others. */
const PHRASES = [
	// Asking for consent
	String.raw`\b(?:we|(?:web)?site)\b[^.]{0,40}\b(?:uses?|store|place)\b[^.]{0,40}cookie`,
	String.raw`\b(?:wir|nous|noi|wij|vi|(?:web)?seite|ce site|este si\w+|questo sito|deze (?:web)?site|ta strona)\b[^.]{0,40}(?:verwend|nutz|setz|utili[sz]|usa|gebruik|använd|bruker|używa|korzysta)[^.]{0,40}${COOKIES}`,
	`(?:utilizamos|usamos|utilizziamo|używamy|wykorzystujemy|používáme|мы используем|сайт использует|我们使用|本网站使用|我們使用|当サイト|このサイト)[^.。]{0,60}${COOKIES}`,
	`${COOKIES}[^.。]{0,30}(?:kullanıyoruz|を使用し(?:てい)?ます|사용합니다)`,
	"(?:accept|reject|allow|decline) all|alle (?:akzeptieren|ablehnen|accepteren)|tout (?:accepter|refuser)|(?:acepta|rechaza|aceita|rejeita)r (?:tod|tudo)|(?:accetta|rifiuta) tutt|akceptuj|принять все|全部接受|すべて(?:同意|許可)",
	"(?:and|und|et|y|e|en|i) (?:our|unsere|nos|nuestros|i nostri|nossos|onze|nasi) (?:\\d+ )?(?:partner|partenaires|socios|parceiros)",
	"your (?:consent|privacy|cookie)|(?:ihre|deine) (?:einwilligung|zustimmung)|votre (?:consentement|accord)|[ts]u consentimiento|tuo consenso|seu consentimento|uw toestemming|twoj[aą] zgod|ваше согласие",
	"(?:cookie|privacy)[- ](?:settings|preferences|einstellungen)|datenschutzeinstellungen|personali[sz]ed (?:ads|content)|personalisierte (?:werbung|anzeigen)|publicités? personnalisées?",
	// Asking for JavaScript
	"(?:enable|turn on|activate|requires?|needs?|aktivieren sie|aktiviere|activer|activez|activ[ae]r?|habilit[ae]r?|abilita(?:re)?|attiva(?:re)?|ativ[ae]r?|włącz|включит[еь]|启用|开启|啟用)[^.。]{0,20}javascript",
	"javascript[^.。]{0,30}(?:disabled|required|not available|enabled|turned off|aktivier|désactivé|requis|desactivado|deshabilitado|disabilitato|desativado|uitgeschakeld|wyłącz|отключ|有効|無効|활성화)",
	"(?:unsupported|supported|update your|upgrade your) browser|browser is (?:not|no longer) supported|(?:disable|turn off) (?:your|any) ad ?block",
	// Challenging or refusing
	"(?:you(?: a|'|’)re|are you|i(?: a|'|’)m) (?:not )?(?:a )?(?:human|robot|bot|real person)|ein mensch sind|kein roboter|êtes (?:un )?humain|pas un robot|(?:eres|es) (?:un )?(?:ser )?humano|no (?:eres|es|soy) un robot|(?:sei|essere) un (?:essere umano|robot)|você (?:é humano|não é um rob)|jesteś człowiekiem|вы (?:не робот|человек)|人間であること|ロボットではない|您是真人|人机验证|安全验证|사람인지",
	"checking (?:your browser|if the site)|just a moment|attention required|security of your connection|unusual (?:traffic|activity) from your|(?:complete|solve) the (?:security check|captcha|challenge)|press (?:&|and) hold|ray id|incident id|security (?:service|verification)|sicherheit ihrer verbindung|sécurité de votre connexion|seguridad de [ts]u conexión",
	"you(?: have|'ve|’ve) been blocked|why have i been blocked|your (?:request|access|ip)[^.]{0,30}(?:blocked|denied)|access (?:to this page has been )?denied|you don.t have permission to access|zugriff verweigert|accès refusé|acceso denegado|доступ запрещ|pardon our interruption|made us think you were a bot",
	"(?:log|sign) in to (?:continue|view|see)|log in or sign up|you agree to our",
];

export const WALL_PHRASE = new RegExp(PHRASES.join("|"), "g");
