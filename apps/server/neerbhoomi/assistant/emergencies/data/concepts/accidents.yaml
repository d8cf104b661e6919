# Accidents
venomous_animal:
  - sna(ke|ck)s?$(?! (gourd|guard|plant|cucumber)), snakebite, cobra, viper, krait, serpent$, scorpio, centipede, bees?$, honeybee, wasp, hornet, fangs?$, curled tail, hissed, hooded
  - सांप(?!्र), साप$, सर्प, नाग(िन)?$, कोबरा, करैत, गेहुंअन, घोणस, बिच्छ, बिछ[ुी]$, कनखजूर, मधु मक्ख, ततैय, बर्र, भंवर, बीछी, गोहुअन, गेहुअन, गेहुवन, फन वाल, फुफकार
  - san?m?p$, sarp$, nag(in)?$, karait, bich(ch)?(u|oo), mathu ma[k], tataiy, kobra, fan wal, fufkar
  - பாம்ப, விரியன், நாக(ம்|ப்பாம்), தேள், தேளு, நட்டுவா, பூரான், தேனீ(?!ர), குளவி, கதண்டு, விஷ ~ (பூச்சி|ஜந்து|வண்டு), கட்டு விரியன், கண்ணாடி விரியன், நல்ல பாம்ப, செந்தேள, பாம்$, கருந்தேள, நாகமா, சாரை, அணலி, சுருட்டை
  - pam[bp]u, viriyan, thelu?$, p(oo|u)ran$, then(i|ee), kulavi, kathandu, katu viriyan, nala pam, senthel, nagam$, karunthel, anali$, surutai
bitten:
  - bit$, bites?$, bitten, bited, byte, stung, stings?$, snakebite, fangs?$, (two|2) ~ (marks|holes|punctur|dots), puncture (mark|wound), struck (him|her|me|my), got (me|him|her|my (finger|hand|leg|foot|ankle))$
  - काट (ल[िी]|खा|ग|दि), काटा, काटे$, काटल, काट्यो, काटिस, ड[ं]?स, डंक, दंश, दांत ~ निशान, दो ~ निशान, लड़ ग, मुंह मार, छू देलस, काट लेल, चाब दि, दांत गड़
  - kat (l[ie]|kha|ga|gy|di), kata$, das (l|g), dasa$, dank, dan?t ~ nishan, do ~ nishan, lad ga, dang mar, mun?h mar, dan?t gad
  - கடி(ச்|த்|$|க்கு|ச), கொத்தி, கொட்டி, தீண்டி, பாம்புக்?கடி, பாம்பு போட்டு, பல்* (பதி|தடம்|பட்ட), போட்டுடுச்சு$(?= ?(ரத்த|கடுக்|வலி)), கொத்துச்
  - kadi(ch|th|s|$), kothi(?!k), koti, th(ee|i)ndi, kothuch
unknown_biter:
  - something, some (insect|creature), dog$, boar, jackal, monkey, leopard, elephant
  - किसी (चीज|ने|कीड़|जानवर|जीव), कुछ (ने )?काट, कुत्ते ने, सूअर ने, सियार, तेंदु, कीड़[ाे] (ने )?(काट|छू), हाथी$
  - kisi (ch(ee|i)[jz]|ne|k(ee|i)de|jan), kuch (ne )?kat, kute ne, suar ne, hathi$
  - ஏதோ, என்னமோ, எதோ, என்னவோ, நாய் ~ கடி, (காட்டுப்? )?பன்றி, யானை
  - y?etho, enamo, na[iy]+ kadi, yanai
electricity:
  - electri, current, wires?$, cable, starter, transformer, (power|tension|kv|ht) line, motor, switch, fuse, fence, pole$
  - करंट, करेंट, करन्ट, करण्ट, बिजली, तार$, स्टार्टर, ट्रांसफ, मोटर, खंभ, लाइन, स्विच, डीपी$, फ्यूज, केबल
  - (c|k)ar[ae]?nt, bij[a]?li, tar$, khamb
  - கரண்ட, கரெண்ட, மின்சார, மின் (கம்|வேலி|அதிர்), [வஒ]யர, கம்பி, மோட்ட[ாரோ], ஸ்டார்ட்?ட, டிரான்ஸ், பீஸ், சுவிட்ச
  - kambi, minsaram, oyar
shocked:
  - electrocut, electric shock, (got|had|gave|received|getting) ~ shock, current (shock|hit|pass|struck|caught), got (a )?current, (touch|stepp|stuck to|holding|caught|grabb) ~ (wire|line$|cable|starter|fence|transformer), shock from, thrown, live (wire|fence|line), (fence|wire|water) was live, threw (me|him|her), supply came, high tension, (line|wire|cable) ~ snapped, (snapped|fallen) (line|wire|cable)
  - (करंट|करेंट|करन्ट|करण्ट) ~ (लग|मार|पकड़|खा|चिपक|चपेट|झटक), बिजली ~ (झटक|पकड़|चिपक|चपेट), झटका (लग|खा|मार), (तार|मोटर|स्टार्टर|खंभ|लाइन) ~ (चिपक|छू), शाक लग, लाइट आ ग, करंट (उतर|था), करेंट धर, जंपर, हाई टेंशन, कारंट लग, (डीपी|फ्यूज|ट्रांसफ) ~ चिपक
  - ([ck]ar[ae]?nt|current) ~ (lag|lg|mar|pakad|chipak|jhatk), jhatka (lag|kha|mar), (tar|motor|starter|line) ~ (chipa?k|ch(u|oo)$), shock lag, light a ga, jumper, short lag, shock se
  - ஷாக், (கரண்ட|கரெண்ட|மின்சார)* (அடி|பாய்|பாஞ்|தாக்|புடி|பிடி|இழு), கரண்டடி, (கம்பி|[வஒ]யர|வேலி) ~ (மிதி|தொட்|ஒட்டி|மாட்டி|சிக்கி), தூக்கி (வீசி|எறி|அடி), எர்த் அடி, லைன் வந்து, மின் வேலி, லைன் உரசி, [வஒ]யர்* லீக்
  - sh[oa]c?k* adi, ([ck]ar[ae]?nt|current|minsaram)* (adi|pa[yin]|thak|p[ui]di), (kambi|wire) ~ (mithi|thot|oti), th(oo|u)ki (v(ee|i)si|eri|adi), earth adi, line van[td], min veli, line urasi, karandu ilu
lightning:
  - lighte?ning, lighting (str|hit|fell), by lighting, thunder ?(bolt|struck|hit|fell), bolt (hit|str|fell), thunder ?storm ~ hit, a flash, the flash, bolt came, fern marks
  - बिजली ~ गिर, बिजुरी, आकाशीय, आसमानी बिजली, ठनका, वज्रपात, गाज$, बादल (कड़क|गरज), कड़क के, बिजली पड़, चमक गिर, चमक और धमाक
  - bij[a]?li ~ gir, akash* bijli, asmani, thanka, vajrapat, gaj$, badal (kadk|garj), kadak ke, chamak (aur )?thamak
  - மின்னல், இடி(?!ஞ்|ந்) ~ (விழு|தாக்|இறங்|அடி), இடி* எறங், பளீர், இடி பட்
  - minal, idi(?!nj) ~ (vil|thak|irang|adi), [ie]di* erang
heat:
  - sun$, heat$, hot$, noon, afternoon, degrees, (stopped|not) sweating, oven
  - धूप, गर्मी, गरमी, घाम, दोपहर, तप रह, गरम$, गर्म$, नौतपा, भट्[ठट]ी
  - dh(oo|u)p, garmi, dopah[ae]r, tap r, garam
  - வெயில, வெய்யில, வெப்ப, கொதிக்கு, சூடா, மத்தியான, வெக்கை, அனல்
  - ve[iy]+l, kothik, s(oo|u)da, vepam, ve[iy]+il, mathiya, s(oo|u)du
heat_stroke:
  - (heat|sun) (stroke|struck|exhaust), son stroke
  - लू (लग|मार|की चपेट), (हीट|सन) स्ट्रोक, घाम लग, हीट स्टोक, लपट लग
  - l(oo|u) (lag|lg|mar), lapat lag
  - (ஹீட்|சன்) ஸ்ட்ரோக், வெப்ப (வாத|பக்கவாத|மயக்க), சன் ஸ்டோக்
injury:
  - bleed, blood, fractur, (broke|broken|crushed|severed|cut off|chopped|mangled|deep cut|slashed) ~ (leg|arm|hand|finger|foot|bone|hip|back|neck|head|thumb), (leg|arm|hand|finger|foot|bone|head|thumb|hair) ~ (broke|crush|cut$|severed|caught|stuck|pulled|trapped|split|went in), cut (his|her|my) (?!crop|wheat|paddy), injured, badly hurt, (?<!body\s)(?<!one\s)(is|got|am|are) hurt, someone is hurt, head injury, gored, trampled, (run|ran) over, (trapped|pinned|stuck|crushed|is|came) under(neath| it| the (tractor|trolley|cart|wall)), bone$(?! meal), gash, went through (my|his|her), blade ~ (leg|foot|hand|arm), caved in, wheel went over, dragged (him|her), (stuck|lodged) in (my|his|her)
  - खून, लहू, हड्डी(?! (का चूरा|की खाद)), फ्रैक्चर, (हाथ|पैर|पांव|टांग|उंगल|अंगुल|अंगूठ|सिर$|सर$|कमर|बाजू|नस$) ~ (कट(?!ाई|वा)|टूट|फट|फूट|कुचल|फंस|पिस|आ ग|दब), घायल, जख्म, घाव, चोट$, चोटें, नीचे (दब|आ ग), सींग (मार|घुस|से), कुचल, (कुल्हाड़ी|दरांती|हंसिया|फावड़ा|गंडासा) ~ लग, एक्सीडेंट, (बांह|हाथ|पैर) चल[ाी] ग, (साड़ी|धोती|दुपट्टा|गमछा) ~ (लिपट|फंस), धंस ग, लहूलुहान, (पंजा|हाथ) पिस, अलग हो गया मशीन, ऊपर ढह
  - kh(oo|u)n$, had+i$, (hath|pair|pao?n?v|tang|ungl|angu?th|sir$|sar$|kamar) ~ (kat(?!ai|wa)|t(oo|u)t|fat|kuchal|fan?s$|a ga|dab), ghayal, ja[k]hm, ghav, chot$, n(ee|i)che (dab|a ga), s(ee|i)ng (mar|ghus), kuchal, (kulhadi|daranti|hasiya) ~ lag, (sadi|dhoti|dupata) ~ (lipat|fan?s), (hath|pair|tang) chal[ai] g, lahu luhan, s[ai]r fat, (panja|hath|ungli) alag
  - இ?ரத்த(?!ு), எலும்பு, முறிவு, (கை|கால|விரல|தல|மண்ட|இடுப்ப) ~ ([உஒ]டை?ஞ்|உடைந்|முறி|துண்டா|வெட்டி|மாட்டி|சிக்கி|நசுங்|ஒடி), அடி பட்ட, காயம், காயமா, அடியில* (மாட்|சிக்), முட்டி(டு|ரு|வி|த்| தள்), குத்தி(டு|ரு| கிழி), (அரிவாள|அருவா|கோடாரி|கோடாலி|மண்வெட்டி) ~ (வெட்|பட்), ஆக்சிடெ, விபத்து, (கை|கால்) போயிடுச், விரல் தொங், மேல ~ (சக்கரம்|டிராக்டர்) ஏறி, மண்ட* பொளந்
  - i?rath?am, elumbu, (kai|kal|viral|thala|mandai?|idup) ~ ([uo]d(a|ai|i)n[jc]|muri|thunda|veti|mati|siki|nasung), adi pat, kayam, adi(yi)?la (mat|sik), muti(d|r), (ar[iu]val?|kodali) ~ (vet|pat), per(u)?ku adi, (kai|kal) po[iy]+du, viral thong, mela (tractor|vandi) eri, mela eri(du|ru), mandai? polan
fall:
  - fell$, fallen, slipped, overturn, toppled, flipped, turned over, accident$, attacked, kicked
  - गिर (ग|पड़|क), गिर[ाे]$, फिसल, पलट, हमला, टक्कर, पटक
  - gir (g|pad|k), gir[ae]$, fisal, palat, hamla, takar
  - விழுந்த, வுழுந்த, உழுந்த, வழுக்கி, கவிழ்ந், கவுந்
  - v[iu]lun[td], valuki, kavu?n[td], kavilnth
fire:
  - fire$, flames?$, burnt, burned, burns$, scald, blast$(?= in), explo[ds]
  - आग$, झुलस ग, जल ग, लपट
  - ag$, jhulas g, jal g
  - தீ(யில|ல|க்காய|ப்பிடி|ப்பு|$), நெருப்ப, வெந்து
  - th(ee|i)(la|yil|kayam|$), nerup, venthu
drowning:
  - drown, swept away, (fell|fallen|slipped|jumped|went down|got down|climbed down) ~ (well|canal|pond|river|tank|borewell|pit)$, pulled (him|her) ~ out, not com* (up|out) ~ (pond|well|canal|water|river)
  - डूब, बह ग, (कुएं|कुए|कुआं|कुंए|नहर|तालाब|नदी|बोरवेल|डिग्गी|हौद|टैंक) ~ (गिर|उतर[ाे]|कूद), (तालाब|कुएं|नहर|नदी|पानी) से (बाहर|ऊपर) नहीं
  - d(oo|u)b$, d(oo|u)b([aei]$| g|ne|kar), b[ae]h g, (ku[aev]+n?|n[ae]h[ae]r|talab|nadi|borewell) ~ (gir|ut[a]?r[ae]|k(oo|u)d)
  - மூழ்கி, முழுகி, முங்கி, (கிணத்|கிணற்|கெணத்|குளத்|குட்டை|வாய்க்கா|கால்வா|ஆத்து|ஏரி) ~ (விழு|[இஎ]றங்கி|குதி|தவறி), (குட்டை|குளத்|கிணத்) ~ (மேல|வெளிய) வரல
  - m(oo|u)l[u]?[gk]i, mungi, (k[ie]n[a]?(th|ar|r)|kulath|kutai|vaika|eri) ~ (vilu|[ie]rangi|kuthi)
