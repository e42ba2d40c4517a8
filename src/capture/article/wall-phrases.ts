const COOKIES = "(?:cookie|ciastecz|çerez|куки|쿠키|クッキー|eväste|kakor|informasjonskaps)";

/** What walls say to the visitor. An article about the same things speaks of others. */
const PHRASES = {
	consent: [
		String.raw`\b(?:we|(?:web)?site)\b[^.]{0,40}\b(?:uses?|store|place)\b[^.]{0,40}cookie`,
		String.raw`\b(?:wir|nous|noi|wij|vi|(?:web)?seite|ce site|este si\w+|questo sito|deze (?:web)?site|ta strona)\b[^.]{0,40}(?:verwend|nutz|setz|utili[sz]|usa|gebruik|använd|bruker|używa|korzysta)[^.]{0,40}${COOKIES}`,
		`(?:utilizamos|usamos|utilizziamo|używamy|wykorzystujemy|používáme|мы используем|сайт использует|我们使用|本网站使用|我們使用|当サイト|このサイト)[^.。]{0,60}${COOKIES}`,
		`${COOKIES}[^.。]{0,30}(?:kullanıyoruz|を使用し(?:てい)?ます|사용합니다)`,
		"(?:accept|reject|allow|decline) all|alle (?:akzeptieren|ablehnen|accepteren)|tout (?:accepter|refuser)|(?:acepta|rechaza|aceita|rejeita)r (?:tod|tudo)|(?:accetta|rifiuta) tutt|akceptuj|принять все|全部接受|すべて(?:同意|許可)",
		"(?:and|und|et|y|e|en|i) (?:our|unsere|nos|nuestros|i nostri|nossos|onze|nasi) (?:\\d+ )?(?:partner|partenaires|socios|parceiros)",
		"your (?:consent|privacy|cookie)|(?:ihre|deine) (?:einwilligung|zustimmung)|votre (?:consentement|accord)|[ts]u consentimiento|tuo consenso|seu consentimento|uw toestemming|twoj[aą] zgod|ваше согласие",
		"(?:cookie|privacy)[- ](?:settings|preferences|einstellungen)|datenschutzeinstellungen|personali[sz]ed (?:ads|content)|personalisierte (?:werbung|anzeigen)|publicités? personnalisées?",
	],
	script: [
		"(?:enable|turn on|activate|requires?|needs?|aktivieren sie|aktiviere|activer|activez|activ[ae]r?|habilit[ae]r?|abilita(?:re)?|attiva(?:re)?|ativ[ae]r?|włącz|включит[еь]|启用|开启|啟用)[^.。]{0,20}javascript",
		"javascript[^.。]{0,30}(?:disabled|required|not available|enabled|turned off|aktivier|désactivé|requis|desactivado|deshabilitado|disabilitato|desativado|uitgeschakeld|wyłącz|отключ|有効|無効|활성화)",
		"(?:unsupported|supported|update your|upgrade your) browser|browser is (?:not|no longer) supported|(?:disable|turn off) (?:your|any) ad ?block",
	],
	robot: [
		"(?:you(?: a|'|’)re|are you|i(?: a|'|’)m) (?:not )?(?:a )?(?:human|robot|bot|real person)|ein mensch sind|kein roboter|êtes (?:un )?humain|pas un robot|(?:eres|es) (?:un )?(?:ser )?humano|no (?:eres|es|soy) un robot|(?:sei|essere) un (?:essere umano|robot)|você (?:é humano|não é um rob)|jesteś człowiekiem|вы (?:не робот|человек)|人間であること|ロボットではない|您是真人|人机验证|安全验证|사람인지",
		"checking (?:your browser|if the site)|just a moment(?! \\w)|attention required|security of your connection|unusual (?:traffic|activity) from your|(?:complete|solve) the (?:security check|captcha|challenge)|press (?:&|and) hold|ray id|incident id|security (?:service|verification)|sicherheit ihrer verbindung|sécurité de votre connexion|seguridad de [ts]u conexión",
		"you(?: have|'ve|’ve) been blocked|why have i been blocked|your (?:request|access|ip)[^.]{0,30}(?:blocked|denied)|access (?:to this page has been )?denied|you don.t have permission to access|zugriff verweigert|accès refusé|acceso denegado|доступ запрещ|pardon our interruption|made us think you were a bot",
	],
	signIn: [
		"(?:log|sign) ?in to (?:continue|view|see|read|access|your account)|log in or sign up|you agree to our|you (?:must|need to) (?:be )?(?:log|sign)\\w* in",
		"forgot(?:ten)? (?:your )?password|(?:don.t have|need) an account|passwort vergessen|mot de passe oublié|olvid\\S+ [ts]u contraseña|password dimenticata|esqueceu \\S+ senha|забыли пароль|パスワードをお忘れ|忘记密码",
	],
	outage: [
		"(?:down|closed|offline) for \\w* ?maintenance|(?:site|page|service|we)\\b[^.]{0,40}(?:under|undergoing|performing|doing|carrying out)[^.]{0,20} maintenance|maintenance mode|be right back|(?:^|be )back (?:soon|shortly|online|up|in a)|^something went wrong|(?:sorry|apologi[sz]e) for (?:the|any) inconvenience|(?:site|page|service)[^.]{0,30} unavailable|try again (?:later|in a)|check back (?:soon|later|shortly|in a)",
		"thanks? (?:you )?for your patience|(?:danke|dank)[^.]{0,20} (?:geduld|verständnis)|merci de votre patience|disculp\\S+ las molestias|(?:site|seite)[^.]{0,40} (?:niet bereikbaar|nicht erreichbar)|later opnieuw",
		"rate limit (?:exceeded|reached)|being rate.limited|too many requests|internal server error|bad gateway|error establishing a database",
		"wartungsmodus|seite[^.]{0,40}(?:wartungsarbeiten|gewartet)|später (?:erneut|noch einmal)|site[^.]{0,30} en maintenance|réessay\\S+ plus tard|(?:sitio|estamos)[^.]{0,30} mantenimiento|sito[^.]{0,30} manutenzione|(?:site|estamos)[^.]{0,30} manutenção|przerwa techniczna|технические работы|メンテナンス中|系统维护|维护中",
	],
};

export type Wall = keyof typeof PHRASES;

export const WALL_PHRASES = Object.entries(PHRASES).map(
	([wall, phrases]) => [wall as Wall, new RegExp(phrases.join("|"), "g")] as const,
);

/** A title, or a step of an address, that says nothing else. */
export const SIGN_IN_NAME =
	/(?:^|\/|[|–—-] )(?:please )?(?:(?:log|sign)[-_ ]?(?:in|on)|anmeld\w+|einloggen|connexion|se connecter|inici\w+ sesión|accedi|entrar|inloggen|zaloguj się|вход|войти|ログイン|登录|로그인)(?:$|[/?.]| [|·•–—-]| to | required)/i;
export const OUTAGE_NAME =
	/^(?:(?:site|scheduled|planned|under) )*(?:maintenance|wartung\w*)(?:$| [|·•–—-]| in progress)/i;

/** What stands where the rest of an article is held back. */
export const PAYWALL_PHRASE = new RegExp(
	[
		"(?:subscri|sign (?:up|in)|log ?in|regist|member|account|upgrade|trial)[^.]{0,50} to (?:(?:continue|keep) reading|(?:read|unlock|access|see|view) (?:on\\b|the (?:rest|full|whole|entire)|this (?:article|story|post)))|(?:continue|keep) reading[^.]{0,30}(?:subscri|free trial|sign in|log in)|to read the (?:rest|full)[^.]{0,40}(?:subscri|sign in|log in)",
		"(?:this|the full) (?:post|article|story|content) is (?:only |available |reserved |exclusive(?:ly)? )*(?:for|to) (?:our )?(?:paid |paying |premium )?(?:subscribers|members)|^subscribe to continue",
		"weiterlesen mit|um weiterzulesen|(?:abonnieren|anmelden) und weiterlesen|il vous reste [\\d.,]+ ?% |この記事は有料記事|登录后(?:查看|阅读)全文|(?:article|suite) est réservée? aux abonnés|abonnez-vous pour (?:lire|continuer)|(?:suscr|regístr)[^.]{0,30} para (?:seguir|continuar) leyendo|abbonati per (?:continuare|leggere)|assine para (?:continuar|ler)|чтобы (?:продолжить чтение|дочитать)|続きを読むには|この記事は(?:有料)?会員限定|订阅后继续阅读",
	].join("|"),
);

export const PAYING_WORD =
	/subscribe(?:\b|rs only)|a subscriber\?|abonn[eéi]|suscr[ií](?:b|ptor)|assinante|abbonat|prenumer|подпис[кч]|有料|会員|订阅|付费|구독/;
export const READING_WORD =
	/\bread|arti[ck]|artícul|story|access|lesen|lezen|lire|leer|conte(?:nido|nuto|údo)|läs|czyta|стать|記事|全文|阅读|기사/;
export const MAILING_WORD = /letter|mail|inbox|feed|rss|channel|podcast/;
