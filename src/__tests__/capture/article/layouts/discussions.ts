import { H1, type Layout, LINKS, P, TITLE, times } from "./layout";

export const DISCUSSIONS: Record<string, Layout> = {
	"a board with profiles and signatures": {
		path: "/viewtopic.php?t=5",
		body: `<div id="page-body"><h2 class="topic-title"><a href="/viewtopic.php?t=5">${TITLE}</a></h2>${times(4, `<div class="post bg§"><dl class="postprofile"><dt><a class="username" href="/u/§">WHO</a></dt><dd>junk: 12</dd></dl><div class="postbody"><h3><a href="#p§">Re: ${TITLE}</a></h3><p class="author">by WHO » May §, 2024</p><div class="content">TEXT</div><div class="signature">NOISE</div></div></div>`)}</div>`,
	},
	"a board at an address that says nothing": {
		path: "/boats/1234-tides.html",
		body: `${LINKS}${H1}<div id="posts">${times(5, '<table class="tborder"><tr><td class="thead">05-0§-2024, 10:15 AM</td></tr><tr><td class="alt2"><a class="bigusername" href="/member.php?u=§">WHO</a><div class="smallfont">junk Member</div></td><td class="alt1"><div id="post_message_§">TEXT<br><br>TEXT</div></td></tr></table>')}</div>`,
	},
	"one long post and short replies": {
		path: "/threads/tides.5/",
		body: `${H1}${[times(6, "TEXT<br><br>"), "kept, thanks", "kept +1"].map((text) => `<article class="message" data-author="ann"><div class="message-user"><h4>ann</h4><h5>junk member</h5></div><div class="message-main"><header><time>May 3, 2024</time></header><div class="bbWrapper">${text}</div><footer><a href="/like">junk</a></footer></div></article>`).join("")}<div class="block"><h3>junk threads</h3>${times(5, '<div class="structItem"><a href="/threads/§">junk of the northern harbour</a><div class="snippet">NOISE</div></div>')}</div>`,
	},
	"a question with answers and remarks": {
		path: "/questions/5/tides",
		body: `${H1}<div id="mainbar">${times(3, `<div class="post-layout"><div class="votecell">1§</div><div class="postcell"><div class="s-prose js-post-body">${P}<pre>kept()</pre></div><div class="post-menu"><a href="/q">junk</a></div><div class="user-info">junk <span>May §, 2024</span><div class="user-details"><a href="/users/§">WHO</a></div></div></div></div>`)}</div><div id="sidebar">${LINKS}</div>`,
	},
	"replies in a table of rows": {
		path: "/item?id=5",
		body: `<table><tr><td><span class="titleline"><a href="https://other.example">${TITLE}</a></span></td></tr><tr><td><table class="comment-tree">${times(5, '<tr class="athing comtr"><td><table><tr><td class="ind"></td><td class="default"><div><span class="comhead"><a class="hnuser" href="user?id=§">WHO</a> <span class="age"><a href="item?id=§">§ hours ago</a></span> | <a href="#n">junk</a></span></div><div class="comment"><div class="commtext c00">TEXT<p>TEXT</div><div class="reply"><a href="reply">junk</a></div></div></td></tr></table></td></tr>')}</table></td></tr></table>`,
	},
	"an issue with events between its comments": {
		path: "/ann/tide/issues/5",
		body: `${H1}<div class="js-discussion">${times(3, `<div class="TimelineItem"><div class="timeline-comment"><div class="timeline-comment-header"><h3><a class="author" href="/§">WHO</a> commented <relative-time>May §, 2024</relative-time></h3></div><table><tr><td class="d-block comment-body markdown-body">${P}</td></tr></table></div></div><div class="TimelineItem"><a href="/bo">bo</a> added the junk label</div>`)}</div>`,
	},
	"replies nested in replies": {
		path: "/r/sea/comments/5a/tides/",
		body: `${H1}${times(2, `<div class="thing"><div class="entry"><p class="tagline"><a class="author" href="/u/§">WHO</a> <time>§ days ago</time></p><div class="md">${P}</div></div><div class="child"><div class="thing"><div class="entry"><p class="tagline"><a class="author" href="/u/9">gus</a> <time>1 day ago</time></p><div class="md">${P}</div></div></div></div>`)}`,
	},
	"posts without any class": {
		path: "/forum/read.php?5",
		language: "de",
		body: `${LINKS}${H1}<div>${times(4, `<div><div><a href="/profil/§">WHO</a> <span>0§.05.2024 10:15</span></div><div>TEXT</div><div><a href="/antwort">junk</a></div></div>`)}</div>`,
	},
	"an essay at an address that says forum": {
		path: "/forum/2024/tides",
		body: `<article>${H1}<p class="byline">By Ann Lee</p>${times(3, `<div class="text"><h2>kept</h2>${times(2, P)}</div>`)}</article>`,
	},
	"posts in list items, with a notice above": {
		path: "/threads/tides.5/",
		body: `${H1}<div class="notices"><div class="notice-content">NOISE</div></div><ol>${times(4, '<li class="message" data-author="WHO"><div class="messageUserInfo"><a class="username">WHO</a></div><div class="messageContent"><blockquote class="messageText">TEXT</blockquote></div><div class="messageMeta"><span>May §, 2024</span></div></li>')}</ol>`,
	},
	"a board that puts the name in the post's row": {
		path: "/index.php?topic=5.0",
		body: `<h3 class="catbg">${TITLE}</h3>${times(4, `<div class="windowbg§"><div class="poster"><h4><a href="/index.php?u=§">WHO</a></h4><ul><li>junk Member</li></ul></div><div class="postarea"><div class="keyinfo"><h5><a href="#m§">Re: ${TITLE}</a></h5><div>« on: May 0§, 2024, 10:15:00 AM »</div></div><div class="post"><div class="inner" id="msg_§">TEXT</div></div></div><div class="signature">NOISE</div></div>`)}`,
	},
	"a support community with a solution": {
		path: "/t5/boats/tides/td-p/5",
		body: `${H1}${times(3, `<div class="lia-message"><div class="lia-message-author"><a class="lia-user-name-link" href="/u/§">WHO</a><div>junk Contributor</div></div><span class="local-date">05-0§-2024</span><div class="lia-message-body-content">${P}<p>kept</p></div><div class="lia-kudos">§ junk</div></div>`)}<div class="lia-related">${LINKS}</div>`,
	},
	"a thread of short remarks": {
		path: "/threads/tides.5/",
		body: `${H1}${times(12, '<article class="message"><a class="username" href="/u/§">WHO</a><time>May §, 2024</time><div class="bbWrapper">kept for me too lol</div></article>')}<div class="about">${times(2, '<div class="block">NOISE</div>')}</div>`,
	},
	"a thread with one reply, built unlike the question": {
		path: "/discussion/5/tides",
		body: `${H1}<div class="Discussion"><div><a class="Username" href="/p/1">ann</a> <time>May 3, 2024</time></div><div class="Message userContent">TEXT</div></div><h2>junk</h2><ul class="Comments"><li class="ItemComment"><div><a class="Username" href="/p/2">bo</a> <time>May 4, 2024</time></div><div class="Message userContent">TEXT</div></li></ul>`,
	},
	"answers as custom elements": {
		path: "/r/sea/comments/5a/tides/",
		body: `<main><site-post>${H1}<div slot="text-body"><div class="md">${times(2, P)}</div></div></site-post>${times(4, `<site-comment author="WHO"><div slot="meta"><a href="/user/§">WHO</a><time>§mo ago</time></div><div class="md" slot="comment">${P}</div></site-comment>`)}</main>`,
	},
	"posts that end with an edit's date and a signature": {
		path: "/topic/5-tides/",
		body: `${H1}${times(3, `<article><a class="username" href="/u/§">WHO</a><time>May §, 2024</time><div class="wrap">${P}<span><b>Edited <time>May §, 2024</time> by junk</b></span><div data-role="memberSignature"><p>NOISE</p></div></div></article>`)}`,
	},
	"a board in French": {
		path: "/sujet-5.html",
		language: "fr",
		body: `${H1}${times(5, '<div class="bloc-message"><div class="bloc-header"><span class="pseudo">WHO</span><div class="bloc-date">0§ mai 2024 à 10:15:00</div></div><div class="txt-msg"><p>TEXT</p></div></div>')}`,
	},
	"posts for crawlers, with likes and suggestions": {
		path: "/t/tides/5",
		body: `<noscript>${H1}${times(3, `<div class="topic-body crawler-post"><div class="crawler-post-meta"><span class="creator"><a href="/u/§">WHO</a></span><time>May §, 2024, 10:15am</time></div><div class="post">${P}</div><div><span class="post-likes">§ junk</span></div></div>`)}<div id="related-topics"><table>${times(4, '<tr><td><a href="/t/§">junk of the harbour</a></td><td>May §, 2024</td></tr>')}</table></div></noscript>`,
	},
	"a mailing list's message": {
		path: "/pipermail/tides/5.html",
		body: `${H1}<b>Ann Lee</b><br><i>Fri May 3 10:15:00 2024</i>${LINKS}<hr><pre>TEXT TEXT TEXT</pre><hr>${LINKS}`,
	},
};
