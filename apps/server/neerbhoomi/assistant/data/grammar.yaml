# What the form of a clause shows. The syntax is that of phrase_patterns.py.
question:
  - what$, whats$, when$, where$, which$, who$, why$, how$, hows$, tell me$, should (i|we)$, can (i|we)$, shall (i|we)$, do (i|we)$, did (i|we|it)$, have (i|we)$, is (it|there|that|this)$, will (it|there)$, or not$
  - ^(and |so |but |ok )?(is|are|will|does|did(?!.{1}(the.|my.|some.)?(weed|spray|water|irrig|hoe))|has|was|can|should|any)$
  - kya$, kab$, kitn, kitan, ketn, kaise$, kaisa$, kaisi$, kese$, kaun, kon$, konsi$, konsa$, konse$, kis$, kahan$, kaha$, kisko$, kisme$, kisse$, kyu, kyon$, bata, bta, (ki|ya) (nahi|nhi), chahiye$
  - क्या$, कब$, कितन, केतन, कैसे$, कैसा$, कैसी$, कौन, किस$, किसमें, किसको, किससे, कहाँ$, किधर, क्यों$, बता(ओ|इ|एं|ना|दो|दी|ये)?$, बताइ, (कि|या) नहीं, चाहिए$, चलेगा$, सकते हैं$, सकता हूं$, (दू|लगाऊ|डालू|चलाऊ|करू)ं?$
  - என்ன, எப்ப, எப்டி, எவ்வள, எவ்ள, எத்தன, எந்த$, எது$, எதுக்கு$, எங்கே, ஏன்$, சொல்லு, *(ுமா|லாமா|ுதா|ிச்சா|ுச்சா|ஞ்சா|க்கா|ததா|றதா|ேனா|ாதா)(ங்க)?$
  - enna$, ena$, eppo, eppa, epo$, epdi, evlo, evvalavu, ethana, entha$, endha$, sollu, *(numa|lama|lamaa|ruma|yuma|ucha|utha)$
  - (right|na|ना|न|thane|தானே)(?!.), (hui|gayi|gai|गई|हुई|हो) (to|तो)(?!.), anything$, *(வா|யா)(?!.), *(uma|ruka|viya|ilaya)(?!.), yaa?ra?$, edhu$, ethu$
past:
  - ago$, recorded$, logged$, did$, didnt$, was$, wasnt$, were$, had$, has$, have (i|we)$, last (week|month|night|time|year|few|*day|\d|two|three|ten), past$, watered$, so far$, rained$, fell$, fallen$, yesterday
  - pichh?l, tha$, thi$, hui$, hua$, huyi$, diya$, lagaya$, pada$, ab tak$
  - पिछल, था$, थी$, थे$, हुई$, हुआ$, हुयी$, दिया$, लगाया$, अब तक$, बरसा$, गिरा$
  - கடந்த$, போன$, நேத்த, நேற்ற, பெய்த, பெஞ்ச, பேஞ்ச, இதுவரை, *னேனா$, கடைசியா, *ினேன்$, *ுனேன்$, விட்டேன், *ிருக்கேன்$, kadaisiya, nethu, pona$, penj, peinj
completed:
  - watered$, irrigated$, ran$, gave$, given$, applied$, sprayed$, weeded$, spread$, put$, done$, finished$, did$, was on$, was (running|going)$, kept running$, rained$, drizzled$, fell$, had$, got$, there was$, checked$, scouted$, walked$, log$, record$, note$, mark$
  - diya$, dia$, diye$, di$, lagaya$, lagai$, lagayi$, chalaya$, chalayi$, chalai$, chali$, chalt[ai] rah[ai]$, dala$, daala$, dali$, mara$, mari$, chidka$, kiya$, ki thi$, ki hai$, (sin?chai|nirai|gudai|spray) ki$, ho (gaya|gayi|gai|gya|gyi)$, chuk[aei]$, hui$, huyi$, barsa$, aayi$, likh, darj$
  - दिया$, दिए$, दिये$, दी$, लगाया$, लगाई$, लगाए$, लग गया$, चलाया$, चलाई$, चलायी$, चलाए$, चली$, चला था$, चलत[ाी] रह[ाी]$, डाला$, डाली$, (डाले|मारे) थे$, मारा$, मारी$, छींटा$, छिड़का$, छिड़की$, किया$, की थी$, की है$, (सिंचाई|निराई|गुड़ाई|स्प्रे) की$, कर ली$, हो (गया|गई|गयी)$, चुक[ाेी]$, हुई$, हुयी$, बरसा$, गिरा$, आई$, पड़ी$, लिख, दर्ज$, नोट$
  - '*(ினேன்|ுனேன்|ட்டேன்|ட்டன்|த்தேன்|்தேன்|ச்சேன்|ண்ணேன்|ினோம்|ுனோம்|ட்டோம்|த்தோம்|ச்சோம்|ாச்சு|னேங்க|ட்டேங்க|ச்சேங்க)*, ஓடுச்சு, ஓடிச்சு, ஓடியது, பெய்தது, பெஞ்ச, பேஞ்ச, முடிஞ்ச, முடிந்த, பதிவு, எழுதி, குறிச்சு, நோட்'
  - '*(inen|unen|iten|uten|ten|chen|achu|inom|tom|chom)$, odichu$, oduchu$, odiduchu$, ottinen, ezhuth, kurich, penj, peinj'
# The verb is negated, so the event did not happen.
not_done:
  - (not|didnt|havent|hasnt|never|couldnt|wasnt) (yet |really |actually |even )?(water|irrigat|run|give|rain|appl|spray|weed|do|done|put), no (rain|water)
  - (nahi|nahin|nhi) (diya|dia|di|lagaya|lagai|laga|chalaya|chalayi|chalai|chali|dala|daala|dali|kiya|ki|hui|huyi|hua|barsa|aayi|* (paya|paye|saka))$, (hui|diya|lagaya) (hi )?(nahi|nhi)
  - नहीं? (दिया|दी|लगाया|लगाई|लगा|चलाया|चलाई|चली|डाला|डाली|किया|की|हुई|हुआ|बरसा|आई|गिरा|पड़ी|* (पाया|पाए|सका))$, (हुई|दिया|लगाया|चली) (ही )?नहीं?
  - (பாய்ச்ச|பாச்ச|விட|கட்ட|ஓட்ட|ஓட|போட|பெய்ய|பேய|வர|அடிக்க|எடுக்க|செய்ய|பண்ண)(ல|லை*|லங்க|வில்லை|வே இல்ல*)$, மழை?(யே)? இல்ல
  - (paicha|paaicha|paacha|vida|katta|poda|peiya|peyya|vara|otta|adika|panna)la
# A product was used before, or was used and failed.
tried:
  - tried$, (i|we|he|she) used$, already$, pehle (hi|se|bhi)$, chuk[aei]$, (dal|daal|kar|chidak|mar) ke dekh, पहले (ही|से|भी)$, चुक[ाेी]$, (डाल|कर|छिड़क|मार) के देख, आजमा
  - ஏற்கனவே, ஏற்கெனவே, (அடிச்சு|போட்டு|தெளிச்சு) பா(ர்)?த்த, y?erkanave, (adichu|potu) paa?th
ineffective:
  - (didnt|did not|doesnt|does not|hasnt|has not) (help|kill|control), (it|that|this|spray|medicine|but) (didnt|did not|hasnt|has not) work, no (effect|result|improvement)$, (sprayed|used) ~ (but|and) ~ still$
  - (asar|fark|farak|aram) (hi )?(nahi|nhi), (fayda|kaam) (nahi|nhi) (hua|kiya), (असर|फर्क|फरक|आराम) (ही )?नहीं, (फायदा|काम) नहीं (हुआ|किया), मर[ाेी] (ही )?नहीं, नहीं मर[ाेी]$, mare (hi )?(nahi|nhi), (nahi|nhi) mare$
  - (அடிச்சும்|தெளிச்சும்|அடித்தும்|தெளித்தும்)$, (பலன்|பிரயோஜனம்) இல்ல, கட்டுப்பட(ல|வில்லை), adichum$, palan il
future:
  - if$, suppose$, agar$, अगर$, मान लो, *(ஞ்சா|ச்சுன்னா)$, will$, going to$, plan, want to$, thinking$, about to$, need to$
  - '*(unga|ungi|enge|ega|egi)$, soch, (dena|lagana|dalna|karna|karni) h'
  - '*(ूंगा|ऊंगा|ूंगी|ेंगे|एंगे|ेगा|ेगी)$, सोच, (देना|लगाना|डालना|करना|करनी) है'
  - போறேன், போகிறேன், *லாம்னு

# Dialogue acts.
affirm:
  - ^(ok |okay |oh )?(yes|yeah|yep|yup|ya|ok|okay|sure|correct|right|exactly|fine|go ahead|please do|do it|save it|log it|thats (right|correct)|that is (right|correct)|confirm)$
  - ^(ji )?(haa?n?|hanji|ji(?!.)|theek|thik|sahi|bilkul|likh (lo|do)|kar do)$, ^(aa?maa?m?|aa?manga|sari|seri)$
  - ^(जी )?(हाँ?|हांजी|जी(?!.)|ठीक|सही|बिल्कुल|बिलकुल|ओके|लिख (लो|दो|लीजिए|दीजिए)|कर दो|दर्ज कर)$
  - ^(ஆம்$|ஆமா|சரி(ங்க|தான்)?$|ஓகே|ம்ம்|பதிவு (செய்யுங்கள்|பண்ணு))
deny:
  - ^(oh |sorry |wait |actually )?(no|nope|not really|never mind|wrong|dont|do not)$, (thats|that is) (wrong|not right|not correct)
  - ^(ji |are |arre )?(nahi|nahin|nhi|na|mat|galat)$, rehne do, ^(illa|illai|illanga|vendam|venaam)$
  - ^(जी |अरे )?(नहीं?|ना|मत|गलत)$, रहने (दो|दीजिए), मत (लिख|कर)
  - ^(அப்படி )?(இல்ல|வேண்டாம்|வேணாம்|தவறு|தப்பு), பதிவு ~ வே(ண்ட|ண)ாம்
unsure:
  - not sure$, (dont|do not) know(?!.), no idea$, ^maybe$, (cant|cannot) (tell|say)$, (havent|have not|didnt|did not) (check|look|see)
  - (pata|malum|maloom|dekha) (nahi|nhi), ^shayad$, theriya(la|dhu|thu), paakkala
  - (पता|मालूम|देखा) नहीं, नहीं देखा, ^शायद$, कह नहीं सक
  - தெரிய(ல|வில்லை|ாது), தெரில, பார்க்கவில்லை, பாக்கல, ^இருக்கலாம்
mistake:
  - sorry$, mistake, actually$, wrong$, i meant?$, make (it|that)$, change$, correct (it|that)$, it was$, that was$, wait$
  - galti, galat$, badal, sudhar, kar do$, thappu, maath
  - गलती, गलत$, बदल, सुधार, सॉरी, माफ, कर दो$, असल में, रुको
  - தப்ப, தவற, மாத்த, மாற்ற, திருத்த, சாரி$
undo:
  - cancel, undo$, delete$, erase$, remove (it|that|this|the (last |watering|entry|record|rain|log|soil)|todays|yesterdays), take (it|that) (back|off|out)$, (scratch|scrap|strike|forget|drop) (that|it)$
  - hata (do|de|dij), hatao$, mita, kaat do$, radd$
  - कैंसिल, कैंसल, कैन्सल, कैन्सिल, डिलीट, हटा (दो|दे|दीज), हटाओ$, मिटा, काट दो$, रद्द$
  - கேன்சல், கான்சல், டெலிட், டிலீட், ரத்து, நீக்கு, நீக்கிடு, அழிச்சி?ு?டு, அழித்துவிடு, எடுத்து(டு|ரு|விடு), eduthu[dr]u, azhi(ch|th), neeku
recall:
  - did (you|we|i) (tell|say|talk|suggest|ask|advise|recommend|discuss), what you (said|told), you (told|said) ~ (last|earlier|before|yesterday), your (earlier|last|previous) (answer|advice), was your advice, remind me what
  - (kya|kaun si ~ |kitn*) (bataya|batayi|batai|kaha|bola|salah di) th, kya baat hui
  - (क्या|कौन सी|कौन सा|कितन) ~ (बताया|बताई|बतायी|कहा|बोला|सलाह दी) थ, क्या बात हुई, याद दिला
  - (என்ன|எந்த) ~ (சொன்னீ|சொன்னாய்|சொன்ன$|பேசினோம்), ஞாபகப்படுத்து, enna (sonn|pesinom)
repeat:
  - say (that |it )?again$, repeat(?!.), repeat (that|please|slowly|what), (can you|please) repeat, (didnt|did not|couldnt|could not) (hear|understand|catch|get that), once more(?!.), ^(sorry )?what(?!.), pardon, come again, slow(ly|er)$, louder$, tell (me )?again
  - (phir se|fir se|dobara|dubara) (bol|bata|kah), ek baar (aur|phir), (sunai|samajh) (me )?(nahi|nhi), dhire, (marubadiyum|thirumba) sollu, innoru thadava, kekkala, puriyala
  - (फिर से|दोबारा|दुबारा|फिर) (बोल|बता|कह|समझा), एक बार (और|फिर), (सुनाई|समझ) (में )?नहीं, समझा नहीं, क्या (कहा|बोला)(?!.), धीरे
  - (மறுபடி|திரும்ப|மீண்டும்|மெதுவா) ~ சொல், இன்னொரு (முறை|தடவ), கேட்கவில்லை, கே(ட்)?க்?கல, புரிய(ல|வில்லை)
more:
  - tell me more$, more detail, go on(?!.), continue(?!.), what else(?!.), anything else(?!.), ^more(?!.)
  - aur (batao|bataiye|kuch)(?!.), aage (bolo|batao), innum sollu
  - और (बताओ|बताइए|बताएं|कुछ|क्या)(?!.), आगे (बोल|बता), विस्तार, पूरी बात
  - (இன்னும்|மேலும்|விவரமா*) சொல்
why:
  - why$, the reason$, how do you know$, explain$, work that out$, are you sure$
  - kyu, kyon$, wajah$, kaise pata$, yen$, edhukku$, eppadi solreenga
  - क्यों$, क्यूं$, वजह$, कैसे पता$, समझाइए, पक्का(?!.)
  - ஏன்$, காரணம், எப்படி* சொல், விளக்கு, எதனால், எதுக்கு(?!.)
thanks:
  - thank, bye$, goodbye$, (that is|thats) all$, nothing else$, good night$, got it$
  - dhanyav, shukriya, bas itna, alvida, nandri, nanri, podhum(?!.)
  - धन्यवाद, शुक्रिया, थैंक, बस इतना, और कुछ नहीं, फिर मिलेंगे, मेहरबानी, समझ गया
  - நன்றி, தேங்க்ஸ், அவ்வளவுதான், அவ்ளோதான், போதும்(?!.), போய் வருகிறேன், வச்சிடறேன்
hello:
  - hello$, ^hi$, ^hey$, good (morning|evening|afternoon)$, are you there$, hear me$, who are you$, what can (you|i ask), ^help(?!.), how are you$, your name$, are you a$
  - namas, ram ram, sat sri, aap kaun, tum kaun, kya kar sakt, madad, kaise ho$, vanakkam, neenga yaaru
  - नमस्, राम राम, सत श्री, हेलो, हैलो, (आप|तुम) कौन, कौन बोल, क्या (बता|कर) सकत, मदद, आवाज आ, कैसे हो$
  - வணக்க, ஹலோ, (நீங்கள்|நீங்க|நீ) யார, என்ன கேட்கலாம், உதவி, கேட்குதா, கேக்குதா, என்னெல்லாம்
switch:
  - switch, change to$, change the field, go to$, go back to$, back to$, select$, open$, talk about$, move to$, move on to$
  - badlo$, badal do$, chuno$, kholo$, ki baat$, pe (jao|chalo|aao), par (jao|chalo|aao), maathu
  - बदलो$, बदल (दो|कर|के), चुनो$, खोलो$, की बात$, (पर|पे) (जाओ|चलो|आओ|आ जाओ)
  - மாத்து, மாற்று, மாறு, போங்க, பத்தி பேச
hesitation:
  - wait$, but$, dont$, lekin$, ruko$, mat$, लेकिन$, मगर$, रुक, मत$, ஆனா, இரு(ங்க)?$, வேண்டாம், வேணாம்
# A request for knowledge, as a call centre notes it. It reports no event.
inquiry:
  - tell me about$, detail, ask, inform, info$, query$, regarding$, to be$, jankari, जानकारी, தகவல்
