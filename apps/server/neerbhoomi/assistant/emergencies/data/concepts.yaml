# Model-written. assistant/phrase_patterns.py describes the syntax. A concept has a line for each
# of English, Hindi, romanized Hindi, Tamil and romanized Tamil.

# Who or what it happens to
person:
  - he (is|was|has|had|got|fell|can|keeps|says|said|will|wont|does|did|ate|drank|took|went|thinks|feels|wants|just|suddenly|[^\s]+ed$), him$, his$, hes$, wife, husband$, sons?$, daughter, father, mother$, dad$, daddy, mum$, mom$, mummy, brother, sister, uncle, aunt, nephew, niece, cousin, grand(pa|ma|fa|mo|so|da|ch), granny, child, kids?$, baby$(?! corn), toddler, boys?$, girl, (a|the|old|one|two|three|our|farm) m[ae]n$, wom[ae]n, worker, labou?r, helper, farm hand, servant, driver, neighbou?r, friend, some(one|body), person$, people, fellow, lineman, watchman, operator, years? old, in law, human, patient, brother in law
  - पत्नी, पति$, बीवी, बीबी, घरवाल, लुगाई, मेहरारू, औरत, महिला, आदमी, मरद, इंसान, बेट[ाीेव], बिटिया, बच्च, बचवा, लड़क, लइक, छोर[ाीे], मुन्न, पिता, पापा, बाप, बाबू, बाबा, अब्ब, मां$, माता, मम्मी, अम्मा, (?<!^)(भाई|भैया|भइया)(?! (साहब|साब)), (भाई|भैया|भइया) (ने|को|का|की|के|पर|पे)$, बहन, दीदी, चाच, काक[ाी], ताऊ, ताई, मामा, मौस[ाी]$, दाद[ाी], नान[ाी], भतीज, भांज, पोत[ाीे], नाती, बहू$, भाभी, देवर, जेठ, ससुर, सास$, साल[ाे]$, जीजा, दामाद, मजदूर, मजूर, लेबर, नौकर, हाली$, ड्राइवर, पड़ोस[ीन], दोस्त, साथी, मिस्त्री, उसे$, उसक, उन्हें, उनक, उसने, उन्होंने, (दो|तीन|चार) (लोग|जने), टाबर, पतोह, डोकर, मोड़[ाी]$, ननद, खलासी, पल्लेदार
  - patni, pati$(?= (ne|ko|ji)), bi[wb]i, ghar wal, lugai, aurat, mahila, admi, insan, bet[aie]$, bitiya, bach(ch)?(a|i|e|on?)$, la[dr]k[aie], chor[aie]$, pita ji, papa$, bapu?$, babu, baba$, ma$, mata ji, mami, (mera|mere|chot[ae]|bad[ae]) bhai, (bhai|bhaiya) (ne|ko|ka|ki|ke|par|pe)$, b[ae]h[ae]?n$, didi$, chach[ai]$, kak[ai]$, tau$, mama, dad[ai], nan[ai]$, bhatij, bhanj, pot[aie] (ne|ko)$, bahu$, bhabhi, devar, sasur, jija, damad, ma[jz]d(u|oo)r, lebar, naukar, pados[ia], dost, sathi$, mistri, usk[oaie], unk[oaie], usne, unhe, unhon, munde, chotu, (teen|do|char) log, nanad, naukrani
  - மனைவி, பொண்டாட்டி, பொஞ்சாதி, சம்சாரம், புருஷ, கணவ, வீட்டுக்கார, மகன, மகள, மவன, பைய, பொண்ண, பெண், குழந்த, கொழந்த, புள்ள, பிள்ளை, பாப்பா, அப்பா, அம்மா, அண்ண, தம்பி, அக்கா, தங்கச்சி, தங்கை, மாமா, மாமனார, மாமியார, மச்சா, சித்த(ப்பா|ி), பெரிய(ப்பா|ம்மா|வர), தாத்தா, பாட்டி(?!ல), பேரன, பேத்தி, மருமக, அத்த, வேலை?க்கார, வேலையா, கூலி, தொழிலாள, ஆள(ு|்)(க்கு|ுக்கு|ோட)?$, டிரைவர, நண்ப, ஒருத்த, ஒருவர, அவ(ன|ர|ள|ங்க), மனுஷ, பசங்க, பொம்பள, ஆம்பள, பேரு?க்கு$, (*)[தசன்ட]வங்க$, மச்சின, சகல, ஆயா, ஆத்தா, அவ$, (ரெண்டு|மூணு|நாலு) பேர
  # A Tamil verb shows that its subject is a person.
  - (*)((?<!மோ)ட்டா(ரு|ர்|ன்|ள்|ங்க)|[றர]ா(ரு|ர்|ன்|ள்|ங்க)|[சன]வரு)$, [^\s][^\s][^\s]+(ta(ru|n|nga)|[ui]ra(ru|n|nga))$, athai$, chithi$, sagalai, aya$, (rendu|m(oo|u)nu) per
  - manaivi, pondati, samsaram, purush?an, kanavar, v(ee|i)tu kar, mag[ae][nl], pai?yan, ponu, k[uo]lan[td], pul(a|ai)$, pilai, ap?pa(v|k|$), ama(v|k|$), anan, ana(v|k), th?ambi, aka(v|k|$), thanga(ch|i), mamanar, mamiyar, machan, chith(ap|i), periya(pa|ma|var), th?atha, peran, pethi, maruma, vela?i? (kar|al$|yal), (coo|ku)li, alu?(ku)$, nanban, oruth, ava(n|r|l|nga), manush, pasanga
# Farmers also say "she" of a cow.
she:
  - she$, her$, shes$
speaker:
  - i$, im$, ive$, me$(?= (and|in|on|while|when|just|now)$), myself, my$
  - मैं$, मैंने, मुझ, मेर[ाीे], हमको, हमें, हमार, मन्ने, म्हार, खुद$, हूं$
  - mai?ne$, main$, mujh, muje, mer[aie]$, mereko, h[ua]mko, khud$, h(u|oo)n?$
  - நான், நானு, நானே, எனக்கு, என்$, என்னை, என்னோட, என்னால, எனது, நாங்க, *(ட்டேன்|றேன்|வேன்)$
  - nan$, nanu, enak, en$, enoda, enala, nanga
speaker_as_victim:
  - (bit|stung|hit|gored|kicked|attacked) (me$|my (hand|leg|foot|arm|finger)), i (am|was|got|feel)$, i (have )?(drank|drunk|swallowed)
  - मुझे, मुझको, हमको, मेरे (हाथ|पैर|पांव|को), मैंने
  - mujh?e, mere (ko|hath|pair), mai?ne$
  - என்னை, எனக்கு, என் (கை|கால), (*)(ச்சிட்டேன்|ச்சுட்டேன்)$
  - enak, enai$, en (kai|kal)
livestock:
  - cows?$(?! (dung|urine|pea|manure)), buffalo, bull(s|ock|ocks)?$, ox(en)?$, cal(f|ves), heifer, cattle, goat, sheep, lamb$, lambs, hens?$, chicken, chicks$, poultry, livestock, animal, dogs?$, puppy, pigs?$, horse, donkey, camel, ducks?$, udder, jersey, ewes?$, murrah, teats?$, mare$, mule
  - गाय(ों|ें)?$, गैया, गइया, भैंस, भैस, बैल, बछ[ड़ि], पड़िया, पाड़[ाी], पड़वा, कटड़, बकर, भेड़, मेमन, मुर्ग, चूज, पशु, मवेशी, जानवर, ढोर, डंगर, कुत्त, घोड़, ऊंट, सांड, झोट[ाी], छेरी, खच्चर
  - (^|meri |hamari )gai$, (?<!l\s)gai\s(ko|ne|ke|ka|ki)$, (?<!l\s)gay$, gaiya, bh(ai|e)n?s, bail(o|on)?$, bach(ch)?(d|r|iy|ad), padiya, bak[a]?r[aiey], bhed, murg[ia], pashu, maveshi, jan[a]?war, kut[ae]$, ghod[aei], kat(d[ae]|iya)$, jhot[ai], majh$, khach(ch)?ar
  - மாடு, மாட்ட(ு|ோட|ை|$), மாடுக, பசு(வ|மா|க்|$), எரும, காளை(க்கு|மாடு), கன்னு க்?குட்டி, கன்று, ஆடு, ஆட்டு, வெள்ளாடு, செம்மறி, கோழி, கால்நடை, நாய், நாயுக், கிடேரி, நாட்டுக் கோழி, எருது, கிடாரி, கறவை, காளைய$, பன்னி* குட்டி
  - madu(?!rai), mat(uk|u$|a$(?= pam)), ^koli$, pasu(v|ma|$), erum(a|ai), kan(u|ru|dru) kuti, adu(ga|nga|$), atu(k|$), koli(k|g|ng), nai$, kalnadai, kidari, karavai, atukuti, semari, kalaiya? (madu|pam), pani kuti
plant:
  - crop, plants?$, lea(f|ves), seedling, sapling, nursery, trees?$, roots?$, stem, flower, fruit, pods?$, grain, seeds?$, weeds?$, grass, wheat, paddy, rice, cotton, maize, (sugar)?cane, tomato, chil+i, brinjal, mustard, potato, onion, banana, groundnut, soy, gourd, vines?$, trunk, cabbage, cauliflower
  - फसल, पौध, पत्त, पेड़, जड़, तन[ाे]$, फूल, फल(ों|ी|ियां)?$, बाली, बीज, नर्सरी, खरपतवार, घास, गेह, धान, कपास, नरम[ाे], मक्क, गन्न, टमाटर, मिर्च, बैंगन, सरसों, आलू, प्याज, सोयाबीन, चन[ाे]$, बेल$
  - fasal, p(au|o)(d|th), pat(e|iy|o), ped$, jad$, f(oo|u)l$, b(ee|i)j$, kharpat, ghas, geh(u|oo), dhan$, kapas, mak(a|e)$, gan(a|e)$, tamatar, mirch, baingan, sarso, al(oo|u)$, pyaj, chan[ae]$, tan[ae]$
  - பயிர, செடி, இலை, நாற்று, நாத்து, மரம், மரத்த, வேர், தண்டு, பூக்க, காய்(கள|$), விதை, களை$, புல்$, நெல், பருத்தி, கரும்ப, தக்காளி, மிளகா, கத்தரி, வாழை, தென்ன, கடலை, சோள, கொடி, கன்னு$
  - payir, ch?edi, sedi, ilai, nathu, maram, nel(u|$), paruthi, karumb, thakali, milaga, kath[ai]ri, valai, thenai, kadalai, kodi$, thenam, kanu seth, thandu, sevalai
pest:
  - aphid, insects?$, pests?$, worm, caterpillar, borer, white fl, termite, rats?$(?! (poison|kill|paste|bait|cake)), mites?$, thrips, hopper, larva, bollworm, locust, fung(us|al), blight, rust$, nilgai, monkey, birds?$
  - कीड़, कीट$, कीटों, इल्ल, सुंडी, माहू, चेपा, दीमक, सफेद मक्खी, टिड्ड, फफूंद$, नीलगाय, बंदर, रोग
  - k(ee|i)d[aeo], k(ee|i)t$, il+i$, sundi, mahu, d(ee|i)mak, rog$
  - பூச்சி(?!(க்| )?(கொல்லி|மருந்))(கள|ய|ங்க|$), புழு, அசுவினி, கரையான், வண்டு, நோய்
  - p(oo|u)chi(?! (koli|marun)), pulu, asuvini, noi$
body:
  - hands?$, arms?$, legs?$, foot$, feet$, finger(?! millet), thumb, toes?$, ankle, knee, head$, face$, skin, body, chest$, stomach, throat, mouth, lips?$, tongue, neck$(?! blast), back$, nose$, clothes, shirt, thigh, hip$, spine, shin$, wrist, shoulder
  - हाथ, पैर, पांव, टांग, उंगल, अंगुल, अंगूठ, सिर$, सर (में|पर|पे)$, माथ[ाे], चेहर, चमड़ी, त्वचा, शरीर, बदन, देह$, छाती, सीन[ाे], पेट$, गल[ाे]$, मुंह, मुह$, होंठ, जीभ, गर्दन, पीठ, कमर$, नाक$, कपड़, जांघ, बांह, बाजू, कान$, गोड़$, कंध
  - hath, pair, pao?n?v$, tang$, ungl, sir$(?= (me|par|pe|se|dard|fat|ghum)$), sar (me|par|pe)$, ch?ehr[ae], chamdi, shar(i|ee)r, badan, chati, s(ee|i)n[ae]$, pet$, gal[ae]$, mun?h$, mooh, hon?th, j(ee|i)bh, gardan, p(ee|i)th$, kamar, kapd, kanth[ae]$
  - கை(ய|ல|கா|வி|$), கால(்|ு|ுல|்ல|ில்|ில)$, விரல, தல(ை|$), முக(ம்|த்), மூஞ்சி, தோல், உடம்ப, ஒடம்ப, உடல, நெஞ்ச, வயிற, வயித்த, வயிறு, தொண்ட, வாய(்|ில|ில்|்ல|ிலிருந்து)$, உதடு, நாக்கு, கழுத்த, முதுக, இடுப்ப, மூக்கு, தொடை, சேலை, சட்டை, துணி
  - kai(y|l|$), kal(u|ula|il|\sla)$, viral, thala, mugam, mugath, m(oo|u)nji, [uo]damb, nenj, vay[ia](r|th), thonda, va[yi]+la, kaluth, muthug, idup, m(oo|u)ku, [uo]thadu
eye:
  - eyes?$, eyelid, eyesight, both ice$, my ice$, (cant|cannot) see$
  - आंख, आख(ों|ें)?$, अंखिय
  - an?kh(o|on|e|en|ein)?$, ank$, akhan
  - கண்(ணு|ணில|ண$|ல|கள|ணெ|ணை|$), கண்ணும்
  - kan(u|ula|la|il|ule|uku|ukula|gal)?$, kanulay, kana (th|kas)

# Poisons, and the ways into the body
poison:
  - poison, (pest|insect|herb|weed|fung|rodent)[ia]? (cide|side), weed killer, rat (kill|paste|bait|cake|medicine), ratol, chemical, acid$, kerosene, diesel, phenyl, fumig, [cs][eu]l ph[oa]s, sulfa, tablets?$, pellet, granule, treated (seed|grain|wheat), oleander, datura, organophos, concentrate, mono$, round up, pills?$, sulphur, copper sulph, formalin, dormex
  - जहर, विष$, बिख, पाइजन, पायजन, कीट नाश, (खरपतवार|नींदा|फफूंद|घास) (नाश|मार), (चूह|कीड़|इल्ली|घास|दीमक)* (मार|वाल), (चूह|कीड़|इल्ली|घास|दीमक|खेत|स्प्रे|फसल|कपास|छिड़क) ~ दवा, से?ल्फ[ाो]स, सल फास, केमिकल, रसायन, तेजाब, मिट्टी का तेल, डीजल, फिनाइल, गोलि, पाउडर, उपचारित, धतूर, कनेर, मोनो, पेस्टिसाइड, थोथा, माहुर, सल्फर, चूना (घोल|आंख), फार्मलिन, डार्मेक्स, गंधक, चारामार
  - j[ae]h[ae]?r, k(ee|i)t nas, (kharpatwar|ghas) (nas|mar), (chuh|k(ee|i)d)* (mar|wal), (chuh|k(ee|i)d|ghas|khet|spray|fasal) ~ dawa, s[ae]lf[ao]s, kemikal, tejab, goli, powder$, dhatur, kaner, thotha, gan(d|th)ak
  - விஷ(ம|த்)(?!ய), வெஷ, நஞ்சு, பாய்சன், (பூச்சி|களை|கள|பூஞ்சாண)* (கொல்லி|மருந்), எலி ~ (மருந்|பேஸ்|கேக்|பாஷா|பிஸ்க), (வயல|பயிர|செடி|தோட்ட) ~ மருந், பால்டாயி, பாலிடா, குருணை?, குருண, அரளி, ஒட்டந்த, ஒடுவ, சாணி பவுடர, மாத்திர(?!ம), கெமிக்கல், ரசாயன, ஆசிட், மண்ணெண்ண, சீமெண்ண, டீசல், பவுடர, மோனோ, செல்பாஸ், துத்தம், கந்தக, பூச்சி பொடி
  - v[ie]sh?a(m|th), (p(oo|u)chi|kalai?)* (koli|marun), eli ~ (marun|past|pest|cake), pal[i]?d[ao], kurun, arali, sani powder, mathira, p(oo|u)chi podi
medicine:
  - medicine, liquid, solution, bottle, tin$, dose$
  - दवा, दबाई, घोल, बोतल, शीशी, डिब्ब
  - dawa, ghol, botal, s?h(ee|i)shi, dib[ae]
  - மருந், கரைசல, பாட்டில, டப்பா
  - marun, karaisal, dab+a$
fertilizer:
  - urea, fertili, dap$, potash
  - यूरिया, खाद$, डीएपी
  - y?uri?ya$, khad$
  - யூரியா, உர(ம|த்)
  - uram, urath
spraying:
  - spray, dusting, mixing, knapsack, nozzle, after spring, while spring
  - छिड़क, छिट, छींट, स्प्रे, इस्प्रे, सप्रे, दवा* (डाल|मार|छि|घोल|मिला), नोजल, टंकी, भुरक, बुरक
  - chi[dr]a?k, [i]?spre, dawa* (dal|mar|ghol|mila), tanki, b[h]?ur[a]?k
  - தெளி, ஸ்ப்ரே, ஸ்பிரே, மருந்* (அடி|கல|போட|தூவ), மருந்தடி, நாசில், அடிக்கும் போது, பத்து டேங்க, தூவும்
  - th?eli[ckp], marun* (adi|kala|pot), adikum [bp]othu, th(oo|u)vum
ingested:
  - swall?ow, drank, drunk, drinked, consumed, ingest, gulp, sipped, a sip, ate$, eaten, licked, chewed, tasted, sucked, (took|taken|had) ~ (poison|tablet|pill|pesticide|[cs][eu]lph[oa]s), (in|into) (his|her|my|the) mouth, after (drinking|eating), overdose, chewing, took ~ pills, mouthful, sucking the, down (my|his|her) throat
  - पीलिया है, (पी\s|खा\s|गटक|निगल|चाट|चबा|चख|फांक) (ल[ीि]|लेल|ग[यईए]|चुक|रख|डाल|बैठ), पिया$, पी है, खाई है, खाया, खइल, पियल, निगल, गटक, सेवन कर ल, मुंह में, (पीने|खाने) (के बाद|से), पिला द[ीि], अंदर चल[ाी] ग, पीग्यो
  - khaliya, (pi\s|pee\s|kha\s|gatak|nigal|chat|chaba|chakh) (li|ga[yie]|gy|chuk|rakh), piya$, khaya, nigal, gatak, (mun?h|mooh|mu) me, (p(i|ee)ne|khane) (ke bad|se), andar chal[ai], pee\slay
  - குடி(?!சை|*(வேன்|லாம|றேன்|ச்சா$|தால்$))(ச|த்), சாப்(பி)?ட்?ட(?!(லா|ா$|ால்)), சாப்டு, தி[ன]்[னர](ு|ட்|த|ா), திண்டு(?!க்க), [மவ][ுி]ழுங்கி, நக்கி, அருந்தி, உட்கொண்ட, வாய* (போட்|வ[ைெ]?ச்|போயி|பட்), வாய்க்குள், உறிஞ்சி, உள்ள போயி
  - kudi(?!*(ven|lam|ren|cha$))(ch|th|s|c), sap+i?[td](?!(alam|a$)), th?in(u|d|t|r), [mv][ui]lungi, naki, va[yi]+(la|kula) (pot|v[ae]ch|poi|poy|pat), urinji, ula po[iy]
contact:
  - splash, spill?(ed|t)$, soaked, drenched, leak, (got|went|gone|fell|fallen|blew|entered) (in|into|on|onto|over|all over) (my|his|her|both), all over (my|his|her|me|him), drip+ed, dripping, rubbed, poured, burst, stirred, bare (hand|arm), shot in, hair$, broke in, filled up with, barefoot
  - (में|पर|पे|ऊपर) ~ (चल[ाी] ग|गिर ग|पड़ ग|घुस ग|लग ग), छींट, छलक, भीग ग, लीक, रिस (ग|क|रह), टपक, उड़ेल, मल ल, नंगे हाथ, हाथ डाल, सिर में, (पर|पे) (गिर|उलट), हाथ से ~ लगा, रिस
  - (me|mein|par|pe|upar) ~ (chal[ai]|gir|pad|ghus|lag) g, ch(ee|i)nt[ae]$, bh(ee|i)g g, tapa?k, udel, mal li, nange hath, hath dal, sir me, (par|pe) gir, g(ee|i)le kapd, rist[ai], balo me
  - பட்டு, பட்ட(து|தி), தெறி[சத], கொட்டி, ஊத்தி(க்|டு|ரு), சிந்தி, நனை?ஞ்ச, நனைந், ஒழுகி, லீக், கசி, சொட்டி, கசக்கி, தே(ய்)?ச்ச, பூசி, கைய விட்டு, பீச்சி, தடவி, பூட்ஸ
  - pat+u?(du|ru|ch|th), theri(ch|th), koti, (oo|u)thi(k|du|ru), sinthi, nan(a|ai)nj, olugi, soti, kasaki, thei?ch, p(oo|u)si(k|t), kaiya vit, p(ee|i)chi, thadavi, nanaich
inhaled:
  - inhal, breathed, fumes, vapou?r, gas$, smell, smoke, mist$, cloud$
  - गैस, सूंघ, धुआं, धुएं, भाप, गंध$, बदबू, महक, (दवा|जहर|स्प्रे) ~ चढ़, सांस (में|के साथ), नाक में
  - s(u|oo)ngh, dhua, badbu, (dawa|j[ae]h[ae]r|spray) ~ cha(th|d|rh), sans me, nak me, fefd
  - சுவாசி, நெடி, வாடை, வாட$, புகை(?!யி|யா), கேஸ், வாயு, முகர், மோந்து
  - s[u]?vasi, nedi, vadai, pugai$, mon[td]h?u

# Signs
critical_sign:
  - unconscious, un conscious, faint, collaps, passed out, black(ed|ing) out, senseless, unrespons, (not|isnt|wont|doesnt|cant|cannot|unable to|not able to|stopped|barely|hardly) (breath|wak|respond|speak|talk|get* up|stand|open* ~ eyes), lost (his |her )?(conscious|sense), no pulse, breathless, (short of|difficulty|trouble|struggling|hard to|problem) ~ breath, breath ~ (difficult|problem|trouble|fast|slow|heav), gasp, chok(ing), froth, foam(ing| from| at| is| com), convuls, seizure, fits$, a fit$, (turn|gone|going|lips) ~ blue, chest (pain|tight|is tight|feels), pain in ~ chest, heart attack, paraly, (lying|lies) ~ (still|motionless|ground), not moving, slurr, pupils, isnt (moving|talking), not talking, floppy, limp$, jerking, heart (is )?(beating|racing|pounding), wheez
  - बेहोश, बेहोस, बेसुध, अचेत, मूर्छ, गश$, होश (नहीं|में नहीं|खो|ना), सांस ~ (नहीं|नही|फूल|रुक|अटक|उखड़|दिक्कत|तकलीफ|परेशानी|बंद|तेज), दम घुट, झाग, फेन$, दौर[ाे] (पड़|आ), मिर्गी, झटके आ, ऐंठ, अकड़, तड़प, छटपट, (उठ|बोल|हिल|जाग)* (ही |भी |डुल )?(नहीं|नही|\sना$), नील[ाीे] (पड़|हो), (सीन|छाती) ~ (दर्द|जकड़|भारी), दिल का दौरा, अटैक आ, लकवा, नब्ज, गिर[ाी]? पड़[ाेी], आंख* (पलट|उलट|चढ़), आवाज नहीं (दे|आ), पुतल, ढेर हो, दम उखड़
  - be hos, besuth, achet, hosh? (me )?n, san?s ~ (nah|nhi|f(oo|u)l|ruk|atak|ukhad|dikat|takl|band), dam ghut, jhag$, daur[ae] (pad|a), mirgi, jhatke a, akad, tadap, (uth|bol|hil|jag)* (hi |bhi )?(nah|nhi), n(ee|i)l[aie] (pad|ho), (s(ee|i)ne|chati) ~ (dard|jakad), lakwa, gir[ai]? pad[aei], jhag (bhi )?a r
  - மயங்கி, மயக்கம் (போட்|ஆ|அடை), மயக்கமா(கி|யி|ன|$), (சுய)?(நினைவ|நெனவ|நெனப்ப|உணர்வ) ~ (இல்ல|இழ), நினைவிழந், பேச்சு ~ (இல்ல|வரல|குழறு), மூச்ச ~ (முடிய|திணற|வாங்கு|இல்ல|வரல|அடை|கஷ்ட|சிரம|நின்|முட்டு|விடல), மூச்சுத்திணற, நுரை, நுர$, நொர, வலிப்பு, இழுக்குது, இழுத்துக், வெட்டி வெட்டி, துடிக்கி?[றர], துடிக்குது, (எழுந்|எந்தி|எழும்ப|பேச|அசை|கண்* (திற|தொற|முழி))* மாட்?[டே], எந்திரிக்க(ல| முடிய| மாட்), (சத்த|குரல்)* (இல்ல|வரல), எழுந்திருக்க, அசைவ* இல்ல, நெஞ்ச* (வலி|அடை), மாரடைப்ப, சுருண்டு விழு, முழிக்கல, துவண்டு, (நெனவ|நினைவ)ில்லா, கிறங்கி
  - mayang, mayakam (pot|a), mayakama, (suya)?(ninaiv|nenav|nenap) ~ il, pechu ~ (il|varal), m(oo|u)ch ~ (mudiy|th[ie]nar|vang|il|varal|adai|kasht|nin|vidal), n[uo]ra(i|$), valipu, iluk, thudik, (elun|en[td]h?iri|pesa)* mat, en[td]h?irikal, nenj* (vali|adai), mulikal, thuvand, [bp]athil ila
symptom:
  - vomit, throwing up, threw up, puk(e|ing), nause, dizz, gidd, head ~ (spin|ache|reel), headache, sweat, trembl, shak(ing|y), shiver, twitch, drool, saliva, blur, (cant|cannot|unable to|not able to) (see|open|walk|move|feel), numb$, numbness, drows, confused, cramp, stomach ~ (pain|ache|hurt), loose motion, diarrh, itch, rash(es)?$, blisters, sick$, unwell, (is|are|am|all|very|fell|feel|feeling) ill$, feel ~ (weak|bad|strange|uneasy|funny), swell, swollen, pain$, paining, hurts, fever, cough, serious$, droop, nonsense, (see|seeing|looks|vision is) double, tingl, babbl, peeling, throw up
  - (?<!हवा\s)उल्?टि(?! (मुड़|चल|दिशा|तरफ)), कै$, मिचल, मतली, जी (घबरा|मचल), चक्कर (आ|खा), (सिर|सर|माथा) ~ (घूम|दर्द|चकरा|भारी|फट), पसीन, कांप, कंपकंप, लार$, धुंधल, (दिख|सूझ) ~ (नहीं|नही|कम), अंधेरा छा, सुन्न, घबराहट, बेचैन, मरोड़, दस्त$, खुजल, चकत्त, छाल[ाे], तबीयत, तबियत, हालत (खराब|बिगड़|गंभीर), सूज, दर्द, बुखार, खांस, बीमार$, बड़बड़, बहकी, लड़खड़, सुस्त, फड़क, खड़[ाे] नहीं, फफोल, दो दो दिख, (खाल|चमड़ी) उतर
  - (?<!hawa\s)ul[a]?ti(ya)?n?$(?! (mud|chal)), michl, ji (ghabra|machal), chak+ar (a|kh), (sir|sar) ~ (gh(oo|u)m|dard|chakra), pas(i|ee)n[ae], kan?m?p (r|n), lar$, dhun[td]h?l, dikh ~ (nah|nhi), sun (ho|pad), ghabra, bechain, dast$, khujl, chal[e]$ (pad|ho), tabiy?at, halat (kharab|bigad), s(u|oo)j(an|$), dard, bukhar, khansi, b(i|ee)mar$, ladkhad, (khal|chamdi) utar, do do dikh, sust$, dikhna kam, ladkhada
  - வாந்தி, குமட்ட, மயக்க, தல* (சுத்|சுற்|வலி|கிறு), கிறுகிறு, வேர்(த்து|க்கு|வை), வியர், நடுங்கு, நடுக்கம, உதறு, எச்சில், ஜொள்ளு, மங்கல, பார்வை, கண்* (தெரிய|திறக்க|தொறக்க|இருட்|சொருக|செருக), மரத்து(ப்| )?போ, வயி* (வலி|போக்கு), பேதி, அரிக்கு, அரிப்ப, தடிப்ப, தடிச்ச, கொப்[புப]ள, [உஒ]டம்* (சரியில்|முடிய), வீங்கி, வீக்க, வலி(க்குது|யா$|\sதாங்க), காய்ச்சல், ஜுரம், இருமல், உளறு, சீரியஸ், தள்ளாடு, நிக்க முடிய, ஒரு மாதிரி, ரெண்டா தெரி, தோல் உரி, தல* வெடி
  - van[td]h?i$, van[td]h?i(y|ed), kumat, mayak, thala* (suth|vali), kiru kiru, ver(thu|ku|vai), nadu(ng|k), echil, mangal(a|$), kan* (theriy|th[io]rak), marathu po, [bp]ethi$, ari(k|p)u, kop[ua]l, v(ee|i)(ngi|kam), vali(k|$), kai?y?chal, juram, ularu, renda theri, thol uri, irumal
burning:
  - burn(s|ing)$, sting(s|ing), irritat, red$, watering$
  - जलन, जल रह, लाल$
  - jalan, jal r, lal$
  - எரியு, எரிச்ச, எரிகிற, செவந், சிவந்
  - eri(y|ch), s[ei]van[td]
animal_sign:
  - bloat, (not|stopped|isnt|wont) (eat|chew|graz|feed|giving milk), off (its |her )?feed, mastitis, lumpy, lumps, foot and mouth, ticks?$, lice$, limp, lame$, maggot, calving, placenta, prolapse, dying, died, disease, treatment, deworm, wound, sores, vet$, veterinar, blown up, straining
  - अफार, अफर, आफर, पेट फूल, (चारा|खाना|दाना|कुछ) ~ (नहीं खा|छोड़), खा* (पी )?नहीं, जुगाली, थनैल, थन(ों)?$, लंपी, लम्पी, गांठ, खुरपका, मुंहपका, गलघोंटू, किलनी, चिचड़, जूं$, लंगड़, जेर$, ब्या(ने|ई|ह), मर (रह|ग), बीमारी, इलाज, ब्या नहीं
  - afa?ra, pet f(oo|u)l, (chara|khana|kuch) ~ (nahi? kha|nhi kha|chod), jugali, thanail, lampi, khurpaka, galghot, kilni, chichad, lang[a]?d, jer$, mar (rah|rh|ga), b(i|ee)mari, ilaj, bya nahi
  - உப்பி, உப்புச, ஊதி, (தீனி|தீவன|இரை|புல்) ~ (எடுக்க|திங்க|தின்ன|சாப்பிட)(ல|வில்| மாட்), மேயல, அசை? போட, மடி, கோமாரி, அம்மை, கழிச்சல், கழியு, உண்ணி, நொண்டு, நஞ்சுக்கொடி, ஈன, செத்து, சாகு, இறந்த, சிகிச்சை, வைத்திய, கன்னு போட முடிய
  - upi, upusa, (th(ee|i)ni|th(ee|i)vanam) ~ (eduk|thing|sap), asai? pod, madi$, komari, amai$, kalichal, uni$, nond, sethu, saguth, kanu poda mudiy

# Accidents
venomous_animal:
  - sna(ke|ck)s?$(?! (gourd|guard|plant|cucumber)), snakebite, cobra, viper, krait, serpent$, scorpio, centipede, bees?$, honeybee, wasp, hornet, fangs?$, curled tail
  - सांप(?!्र), साप$, सर्प, नाग(िन)?$, कोबरा, करैत, गेहुंअन, घोणस, बिच्छ, बिछ[ुी]$, कनखजूर, मधु मक्ख, ततैय, बर्र, भंवर, बीछी, गोहुअन, गेहुअन, गेहुवन
  - san?m?p$, sarp$, nag(in)?$, karait, bich(ch)?(u|oo), mathu ma[k], tataiy, kobra
  - பாம்ப, விரியன், நாக(ம்|ப்பாம்), தேள், தேளு, நட்டுவா, பூரான், தேனீ(?!ர), குளவி, கதண்டு, விஷ ~ (பூச்சி|ஜந்து|வண்டு), கட்டு விரியன், கண்ணாடி விரியன், நல்ல பாம்ப, செந்தேள, பாம்$, கருந்தேள
  - pam[bp]u, viriyan, thelu?$, p(oo|u)ran$, then(i|ee), kulavi, kathandu, katu viriyan, nala pam, senthel, nagam$, karunthel
bitten:
  - bit$, bites?$, bitten, bited, byte, stung, stings?$, snakebite, fangs?$, (two|2) ~ (marks|holes|punctur|dots), puncture (mark|wound), struck (him|her|me|my), got (me|him|her|my (finger|hand|leg|foot|ankle))$
  - काट (ल[िी]|खा|ग|दि), काटा, काटे$, काटल, काट्यो, काटिस, ड[ं]?स, डंक, दंश, दांत ~ निशान, दो ~ निशान, लड़ ग, मुंह मार, छू देलस, काट लेल, चाब दि, दांत गड़
  - kat (l[ie]|kha|ga|gy|di), kata$, das (l|g), dasa$, dank, dan?t ~ nishan, do ~ nishan, lad ga, dang mar, mun?h mar, dan?t gad
  - கடி(ச்|த்|$|க்கு|ச), கொத்தி, கொட்டி, தீண்டி, பாம்புக்?கடி, பாம்பு போட்டு, பல்* (பதி|தடம்|பட்ட), போட்டுடுச்சு$(?= ?(ரத்த|கடுக்|வலி))
  - kadi(ch|th|s|$), kothi, koti, th(ee|i)ndi
unknown_biter:
  - something, some (insect|creature), dog$, boar, jackal, monkey, leopard, elephant
  - किसी (चीज|ने|कीड़|जानवर|जीव), कुछ (ने )?काट, कुत्ते ने, सूअर ने, सियार, तेंदु, कीड़[ाे] (ने )?(काट|छू), हाथी$
  - kisi (ch(ee|i)[jz]|ne|k(ee|i)de|jan), kuch (ne )?kat, kute ne, suar ne, hathi$
  - ஏதோ, என்னமோ, எதோ, என்னவோ, நாய் ~ கடி, (காட்டுப்? )?பன்றி, யானை
  - y?etho, enamo, na[iy]+ kadi, yanai
electricity:
  - electri, current, wires?$, cable, starter, transformer, (power|tension|kv|ht) line, motor, switch, fuse, fence, pole$
  - करंट, करेंट, करन्ट, करण्ट, बिजली, तार$, स्टार्टर, ट्रांसफ, मोटर, खंभ, लाइन, स्विच
  - (c|k)ar[ae]?nt, bij[a]?li, tar$, khamb
  - கரண்ட, கரெண்ட, மின்சார, மின் (கம்|வேலி|அதிர்), [வஒ]யர, கம்பி, மோட்ட[ாரோ], ஸ்டார்ட்?ட, டிரான்ஸ், பீஸ், சுவிட்ச
  - kambi, minsaram, oyar
shocked:
  - electrocut, electric shock, (got|had|gave|received|getting) ~ shock, current (shock|hit|pass|struck|caught), got (a )?current, (touch|stepp|stuck to|holding|caught|grabb) ~ (wire|line$|cable|starter|fence|transformer), shock from, thrown, live (wire|fence|line), (fence|wire|water) was live, threw (me|him|her), supply came, high tension
  - (करंट|करेंट|करन्ट|करण्ट) ~ (लग|मार|पकड़|खा|चिपक|चपेट|झटक), बिजली ~ (झटक|पकड़|चिपक|चपेट), झटका (लग|खा|मार), (तार|मोटर|स्टार्टर|खंभ|लाइन) ~ (चिपक|छू), शाक लग, लाइट आ ग, करंट (उतर|था), करेंट धर, जंपर, हाई टेंशन, कारंट लग
  - ([ck]ar[ae]?nt|current) ~ (lag|lg|mar|pakad|chipak|jhatk), jhatka (lag|kha|mar), (tar|motor|starter|line) ~ (chipa?k|ch(u|oo)$), shock lag, light a ga, jumper, short lag, shock se
  - ஷாக், (கரண்ட|கரெண்ட|மின்சார)* (அடி|பாய்|பாஞ்|தாக்|புடி|பிடி|இழு), கரண்டடி, (கம்பி|[வஒ]யர|வேலி) ~ (மிதி|தொட்|ஒட்டி|மாட்டி|சிக்கி), தூக்கி (வீசி|எறி|அடி), எர்த் அடி, லைன் வந்து, மின் வேலி
  - sh[oa]c?k* adi, ([ck]ar[ae]?nt|current|minsaram)* (adi|pa[yin]|thak|p[ui]di), (kambi|wire) ~ (mithi|thot|oti), th(oo|u)ki (v(ee|i)si|eri|adi), earth adi, line van[td], min veli
lightning:
  - lighte?ning, lighting (str|hit|fell), by lighting, thunder ?(bolt|struck|hit|fell), bolt (hit|str|fell), thunder ?storm ~ hit, a flash, the flash, bolt came
  - बिजली ~ गिर, बिजुरी, आकाशीय, आसमानी बिजली, ठनका, वज्रपात, गाज$, बादल (कड़क|गरज), कड़क के, बिजली पड़, चमक गिर
  - bij[a]?li ~ gir, akash* bijli, asmani, thanka, vajrapat, gaj$, badal (kadk|garj), kadak ke
  - மின்னல், இடி ~ (விழு|தாக்|இறங்|அடி), இடி* எறங், பளீர், இடி பட்
  - minal, idi ~ (vil|thak|irang|adi), idi* erang
heat:
  - sun$, heat$, hot$, noon, afternoon, degrees, (stopped|not) sweating, oven
  - धूप, गर्मी, गरमी, घाम, दोपहर, तप रह, गरम$, गर्म$, नौतपा, भट्[ठट]ी
  - dh(oo|u)p, garmi, dopah[ae]r, tap r, garam
  - வெயில, வெய்யில, வெப்ப, கொதிக்கு, சூடா, மத்தியான, வெக்கை, அனல்
  - ve[iy]+l, kothik, s(oo|u)da, vepam, ve[iy]+il, mathiya, s(oo|u)du
heat_stroke:
  - (heat|sun) (stroke|struck|exhaust), son stroke
  - लू (लग|मार|की चपेट), (हीट|सन) स्ट्रोक, घाम लग
  - l(oo|u) (lag|lg|mar)
  - (ஹீட்|சன்) ஸ்ட்ரோக், வெப்ப (வாத|பக்கவாத|மயக்க), சன் ஸ்டோக்
injury:
  - bleed, blood, fractur, (broke|broken|crushed|severed|cut off|chopped|mangled|deep cut|slashed) ~ (leg|arm|hand|finger|foot|bone|hip|back|neck|head|thumb), (leg|arm|hand|finger|foot|bone|head|thumb|hair) ~ (broke|crush|cut$|severed|caught|stuck|pulled|trapped|split|went in), cut (his|her|my) (?!crop|wheat|paddy), injured, badly hurt, (?<!body\s)(?<!one\s)(is|got|am|are) hurt, someone is hurt, head injury, gored, trampled, (run|ran) over, (trapped|pinned|stuck|crushed|is|came) under(neath| it| the (tractor|trolley|cart|wall)), bone$(?! meal), gash, went through (my|his|her), blade ~ (leg|foot|hand|arm), caved in, wheel went over, dragged (him|her), (stuck|lodged) in (my|his|her)
  - खून, लहू, हड्डी(?! (का चूरा|की खाद)), फ्रैक्चर, (हाथ|पैर|पांव|टांग|उंगल|अंगुल|अंगूठ|सिर$|सर$|कमर|बाजू|नस$) ~ (कट(?!ाई|वा)|टूट|फट|फूट|कुचल|फंस|पिस|आ ग|दब), घायल, जख्म, घाव, चोट$, चोटें, नीचे (दब|आ ग), सींग (मार|घुस|से), कुचल, (कुल्हाड़ी|दरांती|हंसिया|फावड़ा|गंडासा) ~ लग, एक्सीडेंट, (बांह|हाथ|पैर) चल[ाी] ग, (साड़ी|धोती|दुपट्टा|गमछा) ~ (लिपट|फंस), धंस ग, लहूलुहान, (पंजा|हाथ) पिस
  - kh(oo|u)n$, had+i$, (hath|pair|pao?n?v|tang|ungl|angu?th|sir$|sar$|kamar) ~ (kat(?!ai|wa)|t(oo|u)t|fat|kuchal|fan?s$|a ga|dab), ghayal, ja[k]hm, ghav, chot$, n(ee|i)che (dab|a ga), s(ee|i)ng (mar|ghus), kuchal, (kulhadi|daranti|hasiya) ~ lag, (sadi|dhoti|dupata) ~ (lipat|fan?s), (hath|pair|tang) chal[ai] g, lahu luhan
  - இ?ரத்த(?!ு), எலும்பு, முறிவு, (கை|கால|விரல|தல|மண்ட|இடுப்ப) ~ ([உஒ]டை?ஞ்|உடைந்|முறி|துண்டா|வெட்டி|மாட்டி|சிக்கி|நசுங்|ஒடி), அடி பட்ட, காயம், காயமா, அடியில* (மாட்|சிக்), முட்டி(டு|ரு|வி|த்| தள்), குத்தி(டு|ரு| கிழி), (அரிவாள|அருவா|கோடாரி|கோடாலி|மண்வெட்டி) ~ (வெட்|பட்), ஆக்சிடெ, விபத்து, (கை|கால்) போயிடுச், விரல் தொங், மேல ~ (சக்கரம்|டிராக்டர்) ஏறி
  - i?rath?am, elumbu, (kai|kal|viral|thala|mandai?|idup) ~ ([uo]d(a|ai|i)n[jc]|muri|thunda|veti|mati|siki|nasung), adi pat, kayam, adi(yi)?la (mat|sik), muti(d|r), (ar[iu]val?|kodali) ~ (vet|pat), per(u)?ku adi, (kai|kal) po[iy]+du, viral thong, mela (tractor|vandi) eri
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

# Self-harm
suicide:
  - su[i]?cid(?!al germ), sucide, suside, (kill|hang|harm|finish|poison|drown)* (my|him|her|our|them) sel, hurt(ing)? (my|him|her) self(?! (with|while|on)), (end|take|taking|finish)* (my|his|her|our|their|this) (own )?li(fe|ves), end(ing)? (it all|everything), (i|he|she|we) ~ (want|wish|going|plan|ready|decided|like)* to die, wants? to die, feel like dying, wish ~ (dead|never born|not wake), better (off )?(dead|to die|if i (die|was|were|am)), sue side, (i|he|she) ~ (will|going to|wants? to) hang (from|on|in)$, end things, death is (the only|better), (live or die), strength ~ to live, do away with (my|him|her), commit* ~ side, (set|burn)* (my|him|her) self (on fire|at|in front|alive), ending (my|your|him|her) self, off my self, (tried|attempted) to (hang|die)
  - better off without me, (not|dont|doesnt|no longer|no) (want|wish|feel like|desire|will|reason|point)* (to |in |of )?(liv(e|ing)|be* alive|wake up|go on$), (point|use) (of|in) (my )?(living|life|being alive), (tired|sick|fed up) (of|with) (this |my )?(life|living), nothing (left )?to live, not worth living, why should i (even )?live, never wake up, let me die, i (should|must|will|d rather|would rather) (just )?die, when i am gone, after (i am|im) gone, (wont|will not) be (alive|around), (drink|take|swallow)* ~ (it|spray|poison|pesticide|medicine|this|rest) (my self|instead), (will|going to|feel like|think* (of|about)|threaten* to|want to|should i|plan* to) (just )?(drink|take|taking|consum|swallow|eat)* ~ (poison|pesticide|[cs][eu]lph|bottle), झूल जा(ऊं|उं|ने), मौत (ही )?(अच्छी|भली|बेहतर), (दुनिया में|जिंदा) रहने का, मर (ही )?जा(ऊं|उं)ग[ाी] (आज|अब), फांसी खा, (कुएं|नहर|नदी|तालाब) ~ (कूद|डूब) (जाऊं|जाएग|जाएं|मर|जाने), खुद को आग, आत्मा हत्या, सोसाइड, फासी$, फंसरी, (ना|न|नहीं) जियब, नईं जियो
  - आत्म हत्या, आतम हत्या, आत्मदाह, खुद कुशी, खुद खुशी, सुसाइड, फांसी, फंद[ाे] (लगा|डाल|बना|पर|से)* (ल[ूे]|लटक|झूल), (अपनी )?जान दे(ने|ना|नी|$| द), अपनी जान ले, (खुद|अपने आप|जिंदगी|जीवन) ~ (खत्म|खतम|समाप्त|मार (ल|ड|द)|मिटा), मरना (चाह|है|ही), मर जाना, मर (ही )?जा(ऊं|उं)(?!गा), मरने (का|की|को|के) (मन|सोच|बात|दिल|जी|ख्?याल|खयाल|विचार|इच्छा|सिवा|अलावा), जीने (का|की|से|में) ~ (नहीं|नही|ना$|खत्म|क्या|थक|मर), जीना (ही )?(नहीं|नही|बेकार), नहीं जीना, जी (कर|के) (भी )?क्या, जिंदा ~ (नहीं रहना|क्या फायदा|क्या कर), लटक जा(ऊं|उं|ने), (जहर|सल्फास|दवा|कीटनाशक) ~ (खा|पी) (लूं|लु|लेंगे|जाऊं|लेता|लेती), मौत (ही|आ जा), जिंदगी से (तंग|थक|हार|ऊब), दुनिया (छोड़|से चल|से जा), (कूद|कट) (जाऊं|कर मर|के मर), मेरे (मरने|जाने) के बाद, खुद (ही |भी )?(पी|खा) (लूं|जाऊं), जिंदा (ही )?नहीं रह, (जहर|सल्फास) ~ (खाने|पीने) (का|की) (मन|सोच|बात|धमकी), (सल्फास|जहर) ~ (खा|पी) ?(कर|के) (सो|मर), जिए के मन, जीवन लीला, प्राण (दे|त्याग), jh(oo|u)l jau, maut (hi )?(ach|bhali|behtar), (duniya me|jinda) r[ae]h[a]?ne ka, (k(oo|u)d|d(oo|u)b) (jau|jayeg|mar), (apne ap|khud) ko mita, khud ko ag, fan?sri, mr jana, na jiyab
  - atma? hat[iy], khud kh?ush?i, susaid, fan?si (lag|le|pe|par), jan de(ne|na|ni|$| d), apni jan le, (khud|apne ap|jind[a]?gi|j(ee|i)van) ~ (khat[a]?m|samapt|mar (l|d)), (^|(mujhe|muje|main?|ab|bas|to|wo) )marna (chah|hai|hi), mar jana, mar (hi )?ja[uo]+n?$, (^|(main?|ab|bas|roj) )marne (ka|ki) soch, marne (ka|ki|ko|ke) (man|bat|dil|kh[a]?yal|vichar|ich|siva|alava), j(ee|i)ne (ka|ki|se|me) ~ (nah|nhi|khat|kya|thak), j(ee|i)na (hi )?(nah|nhi|bekar), nah?in? j(ee|i)na, j(ee|i) (kar|ke) kya, latak ja(u|ne), (j[ae]h[ae]r|s[aeu]lf[ao]s|dawa) ~ (kha|pi|pee) (lu|loo|lenge|jau), maut (hi|a ja), jind[a]?gi se (tang|thak|har), duniya (cho[dr]|se chal|se ja), k(oo|u)d jau, mere (marne|jane) ke bad, khud (hi |bhi )?(pi|pee|kha) (lu|jau), jinda (hi )?nah?i r[ae]h, (j[ae]h[ae]r|s[aeu]lf[ao]s) ~ (khane|p(i|ee)ne) (ka|ki) (man|soch|bat|dhamki), (j[ae]h[ae]r|s[aeu]lf[ao]s) ~ (kha|pi|pee) ?(kar|ke) (so|mar), k(oo|u)d (jane|ne) ka, (உசுர|உசிர)* (விட|விட்டு|மாய்|மாச்|போக்கி), செத்து* போயி(ட|ர)(லா|ணு|றே|வே), (விழுந்து|குதிச்சி|குதிச்சு)(டு|ரு)வே, வாழ* (தெம்ப|வேண்டா|வேணா|முடியல|மனச|தோணல), தீ க்?குளி, (சீவன|ஜீவன)* விட்?ட
  - தற் கொல, சூசைட, தூக்கு (போட்|மாட்|ல தொங்), தூக்கில், தொங்கிட(லா|ப்| போ), தொங்கிடுவே, செத்து(ட|ர|விட|ப்?போ(யி)?ட| போயிட| போக|ப்போக)(லா|ணு|னு|றே|வே|ப்| போ), செத்து(டு|ரு)(வே|றே), சாக(ணு|னு|லா|ப்? போறே| வேண்டும்| தோ| விரும்), சாவ(ணு|லா), சா(கு|வு)[றர]* (தவிர|தான்|மேல்), சாவத* (தவிர|மேல்), சாவு (தான்|ஒன்), உயிர* (விட|விட்டு|மாய்|மாச்|போக்கி|எடுத்துக்), வாழ* (பிடிக்|புடிக்|விருப்ப|விரும்பவில்|ஆசை? இல்|இஷ்ட), வாழ்ந்து (என்ன|எதுக்கு), எதுக்கு வாழ, வாழ்க்கை* (முடி[சத]|வெறுத்|போதும்|வேண்டா|வேணா), உயிரோட* (இருந்து|இருக்க), (விஷ|மருந்) ~ குடிச்சி?ு?(ட|ர)(லா|ப்| போ), (விஷ|மருந்) ~ குடி(ச்சி|ச்சு)(டு|ரு)வே, (விஷ|மருந்) ~ குடிக்க(ப்)? (போறே|போகிறே|தோ|லாம்னு), நான் (செத்|இறந்த|போன (பிறகு|பின்|துக்க)), us[ui]r* (vid|vit|ma[iy]|pok), (vilunthu|kuthichi)(du|ru)ve, val(a|ave) (themb|vend|vena|mudiyal|manas|thonal), th(ee|i) kuli, sagra* mel
  - th?ar[k]ol, th(oo|u)k(u|ula|la) (pot|mat|thong), thongid(al|uv), seth*(d|r)(alam|anum|uven|uren|a por), sethu po(g|yid|id)*(lam|num|ven), sa[gv]a(num|lam| por| thon), sa[gv]ur* (thavir|than|mel), savu than, uyir* (vid|vit|ma[iy]|pok), val(a|ave) (p[iu]dik|virup|asa|isht), valn[td]h?u en, e[td]h?uku val, val[kg]ai?* (mudi(ch|k)|veruth|pothum|ven), uyiroda? iru, (vish?a|marun) ~ kudi*(lam nu|lamnu|dalam|ralam|duven|ruven| poren| thon), nan? (seth|pona (pir|ap))
attempt:
  - hanged, hung (him|her), found ~ hanging, (cut|slit|slashed) ~ wrist
  - फांसी (लगा )?(ली|लिया), फंदे (पर|से) (लटक|झूल)[ाी ], लटक[ाे] (मिल|हुआ|हुए), नस काट
  - fan?si (laga )?li, latk[ae] (mil|hua), nas kat
  - தூக்கு* (போட்டு|மாட்டி)(க்)?கிட்டா, தூக்* தொங்கி(ட்டா|ய|ன), தூக்* தொங்குறா
  - th(oo|u)k* (potu|mati) ?kita, th(oo|u)k* thong(ita|ura)
death:
  - die$, dies$, dying, dead$, death, kill, fatal, lethal, painless, rope, noose, goodbye, farewell, last (message|day|night|call|time|season|wish), forever, disappear, gone$, no more, alive, li(fe|ve|ving)$, (railway|train) track
  - मर$, मर[नूेत], मौत, जान$, जिंदगी, जीवन, जीन[ाे], जिंदा, रस्सी, फंद, अलविदा, आखिरी, हमेशा के लिए, पटरी, नहीं रहूं, न रहूं, मेरे बाद, चल[ाी] जाऊं, मुक्ति
  - mar$, mar(n[ae]|t[ae]|u$|unga), maut, jan$, jind[a]?gi, j(ee|i)n[ae]$, jinda$, ras+i$, fand[ae], alvida, a?khi?ri$, hamesha ke, patri, na(hi)? rah(u|oo), mere bad, chal[ai] jau
  - சாக, சாவ, செத்த, உயிர, வாழ்க்கை, வாழ(ணு|வே|$), கயி[றர], கடைசி, நிரந்தரமா, தண்டவாள, இருக்க மாட்டே, இல்லாம போ, போய்? சேர், போயிட(லா|றே|ணு), உசுர, உசிர
  - sa[gv](a$|an|al|u$|ur|uv), seth[ua], uyir, val[kg]ai, kay[ia]r, kadaisi, iruka mat+en, po[iy]+ ser, po[iy]+d(al|ur|an), us[ui]r
# Indirect signs: leaving, being no more, a plan, or a fear of what someone will do.
warning_sign:
  - (wont|will not|not going to) (be (here|there)|see (me|tomorrow|another|the next)), if i (am|was|were|m) (dead|gone|no more|not (here|there|around)), if i (die|disappear), (when|once|after) (i|he|she) ((am|is|m) (gone|dead)|dies?$), my death, without me$, (miss|worry about|rid of|free of) me$, finish it all, (leav|quit)* (this|the) world, (only|one) (one )?way out, no (point|reason|use) ~ (going|carry|anything|continu), (written|wrote|left) a (note|letter), (sleep|eyes) ~ (forever|never|not wake), do something (to (him|her|my)|stupid|wrong|drastic), (wrong|extreme) step, jump* (in|into|off|under|before) ~ (well|canal|river|pond|train|bridge|roof|tank|lorry|bus), (lie|lying) ~ track, (kept|bought|have|tied|took) ~ (rope|bottle ready), (giving|gave) away, last (message|night|day|words)$, talk* (of|about) (death|dying), go together, easier if i, thoughts of (death|dying), be (over|ended) (tonight|by|soon), join my (late|dead), better (that )?i (go|leave|am gone), tell my ~ (sorry|forgive|love), (hid|hiding|hidden) ~ (bottle|poison|pesticide|tablet|rope), (no|any) reason to (stay|exist), looks? like an accident, same way as, not (want|wish) to (exist|be here), (dont|do not) want to (exist|be here|see tomorrow), (be|stay|remain)* in this world, better off, worth more dead, (dont|do not|not|never|wont|to not) wake up, my (own )?(funeral|corpse|body$|pyre|ashes|grave|last rites), (his|her) funeral, (one|its|it is|is|other) for (me|my self)$, (tried|attempted) (once|before|it before), (same|dark|bad|those|such) thoughts, (not|wont) (going to )?live to, done with life, life (has no|is (meaningless|pointless|over|a burden|useless)), deserve to live, (said|say|saying|posted) (my |his )?goodbye, goodbye (letter|note|world), (might|may|will) do to my self, trust my self, end to (this|my|it)$, want (it|this|everything) to (end|stop)$, dead man, for good$, edge of the (well|bridge|roof), reason to (walk|go|come|get up|breathe|wake), (staying|stay|being|be) alive, to be dead, ways to die, takes? (his|her) life, ending it$, after me$, (see|need) (another|the) (sunrise|morning), last time (we|you|i) ~ (see|talk|hear), something happens to (him|me), if (he|she) dies, my time is up, last (letter|rites), pyre, corpse, coffin, orphan, made my will, (asked|ask|asking) ~ forgiveness, sleeping (pill|tablet), in front of a (lorry|truck|bus|train), dead inside, leave this earth, cannot undo, not safe alone, ceiling fan, i want out, (think|thinking|thoughts?) (of|about) (dying|death), (did|do) it on purpose, (says|said|saying|going to|threaten*) ~ jump, i wish ~ me instead
  - (न|ना|नहीं|ही नहीं) (रहूं|रहा तो|दिखूं|मिलूं|बचूं), रहूंग[ाी] (ही )?नहीं, मैं (ही )?मर (ग|जा), मेरे (बिना|बाद|न रहने|ना रहने), मेरी (मौत|लाश|अर्थी|चिता), दुनिया से, उठा ले, कभी (न|ना|नहीं) (उठ|जाग), गलत कदम, उल्टा सीधा (न|ना|कर), कुछ कर (न|ना) (ले|बैठ), कुछ कर (बैठ|लूं|लेग), चिट्ठी लिख, पटरी (पर|पे), (ट्रेन|रेल) के (नीचे|आगे), कूद (जा|कर), रस्सी (ले|ला|खरीद|तैयार), हमेशा के लिए (सो|जा|चल|आंख), (किस्सा|कहानी|झंझट|खेल) (ही )?(खत्म|खतम), सब (कुछ )?(खत्म|खतम) कर, एक ही रास्ता, आखिरी (बात|बार|राम|रात|संदेश|सलाम|दिन), मरने की, ऊपर (चल|जा), न मैं (बचूं|रहूं), (शीशी|सल्फास|जहर|रस्सी) ~ (छुपा|छिपा|लाकर रख|जेब में), कल का (सूरज|दिन|सवेरा), (उठना|जागना|आंख) (ही )?(न|ना) (पड़े|खुले), (एक|ये|वो) (अपने|मेरे) लिए, मेरे पीछे, जीने का (कोई )?हक, (नहीं|ना) जिया जात, जिया नहीं जात, काश ~ (मर|डूब|न होत), मुझे (क्यों नहीं|भी) उठा, (भी|बार) कोशिश (की|कर), (वही|बुरे|गलत|उल्टे) (ख्याल|खयाल|विचार), काम तमाम, अलविदा (लिख|कह), आखिरी खत, मुंह नहीं देखोगे, प्राण छोड़, जिंदगी (में कुछ नहीं|का (आखिरी|लास्ट)), जीना ही क्यों, मर जाऊंगा तो, मरण[ाो]$, जी के (के|का) कर, अपने साथ कुछ, मेरे मरने, फंदा बना, (मैं|हम) (नहीं|ना) (बचूं|मिलूं|जियब), कहा सुना माफ, जीते जी, अर्थी, चिता$, कफन, श्मशान, शमशान, तेरहवीं, क्रिया कर्म, अनाथ, अगले जन[्]?म, सूरज ~ (नहीं देख|देखना (ही )?नहीं), अपने लिए (ला|ल[ीि]|रख|खरीद), नींद की गोल, भगवान के (घर|पास), (ट्रक|बस|गाड़ी) के (आगे|नीचे) आ जा, पंखे (से|को|पर), मर चुक[ाी] हूं, समा जाऊं, छलांग, किसके लिए (जि|सांस), बच्चों समेत, बचा लिया था, नोट लिख, किसके लिए जि
  - (na|nahi|nhi) (rah(u|oo)|raha to|dikhu|milu|bachu), rahung[ai] (hi )?nah, (mai|main|me) (hi )?mar (ga|ja), mere (bina|bad|na rah), meri (maut|lash), duniya se, utha le, kabhi (na|nahi) (uth|jag), galat kadam, ulta s(ee|i)dha, kuch kar (na )?(le|baith|lu), chith?i likh, patri p, (train|rel) ke (n(ee|i)che|age), rasi (le|la|khar|taiy), hamesha ke liye (so|ja|chal), (kisa|kahani|jhanjhat|khel) (hi )?khat, sab (kuch )?khat[a]?m kar, ek hi rasta, akh[i]?ri (bat|bar|ram|rat|mes|salam|din), na (mai|main|me) (bachu|rahu), (s?h(ee|i)shi|s[aeu]lf[ao]s|j[ae]h[ae]r) ~ (chupa|chipa|la kar rakh|jeb me), kal ka (suraj|din|savera), (uthna|jagna|an?kh) (hi )?na (pade|khule), (ek|ye|wo) (apne|mere) liye, mere p(ee|i)che, nahi? j(iya|ee|i) (jat|sak), jiya nahi, kash ~ (mar|d(oo|u)b), (bhi|bar) (koshish|try) k, (wahi|bure|galat) (kh[a]?yal|vichar), kam tamam, alvida (likh|k[ae]h), jind[a]?gi (me kuch n|ka (akh|last)), mar jaunga to, apne sath kuch, meri (arthi|chita), mere marne, fanda bana, (mai|main|me) (nahi (bachu|milu)|marunga), j(ee|i)n (nu|da) ~ (ni|nahi)$, life (end|khat), j(ee|i)van se chut, jinda r[ae]h, marne ke tar, rahu na rahu, arthi$, chita$, kafan, shamshan, terahv, anath, agle jan[a]?m, s(u|oo)raj ~ (nahi dekh|dekhna (hi )?nah), apne liye (la|li|rakh|khar), n(ee|i)nd ki gol, bhagwan ke (ghar|pas), (truck|bus) ke age, pankhe (se|ko|p), mar chuk[ai] hu, railway line, maut$, chalang, kiske liye (ji|sans), bach(ch)?o samet, bacha liya tha, (talab|nadi|nahar) me utar jau, note likh
  - நான்? (இல்லா|இல்லை?ன்னா|இல்லேன்னா|இல்லனா|போனா|போயிட்டா|இறந்த), இருக்க மாட்டே, என் (சாவு|பொணம்|பிணம்), உலகத்த* விட்ட, தப்பான முடிவ, தவறான முடிவ, விபரீத, (ஏதாவது|எதாவது|ஏதாச்சும்) (பண்ணி|செஞ்சு)(க்கு|ப்பா|டுவ|க்க), (லெட்டர்|கடிதம்|கடுதாசி) எழுதி, (ரயில|தண்டவாள) ~ (விழு|தல|படு), (குதிச்சி|விழுந்து)(ட|ர)(லா|ப்| போ), கயி[றர] ~ (எடுத்|வாங்கி|ரெடி), கண்* மூடி(ட|ர), எந்திரிக்(காம|கவே கூடா), நிரந்தரமா (தூங்|போ), ஒரேயடியா, போய்? சேர்ந்து, செத்து (தொல|போ(னா|றே)), செத்தா (தான்|தேவ|நல்ல), முடிச்சு?ி?க்க (போ|லா), கடைசி (பேச்|வார்த்|ராத்|மெசே), ஒரே வழி, கூட்டிக்கிட்டா, ஒளிச்சு வ[ைெ]?ச், (பாக்க|பார்க்க) (மாட்டீங்க|முடியாது), கதை* முடி, எனக்கு*தான்$, ஒண்ணு எனக்கு, (போதும்|வேணாம்) இந்த (பொழப்|பிழைப்|ஜென்ம|வாழ்), ஜென்மம் போதும், முயற்சி பண்ண, இருந்து* ~ (பிரயோஜ|லாபம்|பயன்), நானும் போ(யி|றே), என்னை?யே, என்னை நானே, முழிக்க* கூடா, இருக்க* போறதில்ல, விடியல* ~ பா(ர்)?க்க மாட், (உசுரு|உயிரு?) எதுக்கு, என் ஆயுசு, பூமிக்கு பார, போய்* தொலை, குட்பை, மண்ணுக்குள்ள போ, எனக்கு (அப்புறம்|பிறகு), உயிர் போக, கொள்ளி வ[ைெ]?[சக], சுடுகா, பாடை, அனாதை, அடுத்த ஜென்ம, தூக்க மாத்திர, சாமி கிட்ட போ, தண்டவாள, என் காரிய, குதிச்சிடுன்னு, குதிக்க(ணு|லா), சாவு$, மூச்ச* நிறுத்தி, (ஏன்|எதுக்கு) காப்பாத், போட்டோவுக்கு மாலை, குதிக்க* போ, கைய அறு, யாருக்காக ~ வாழ, என்னையும் (அடிச்|கூட்டி|கொண்டு|எடுத்), நான் ஒழிஞ், பொழச்சு என்ன, படத்துக்கு மாலை, தூக்குல
  - nan? (ila[mnt]|ilai?na|pona|poita|poyita), iruka mat+en, en savu, ulagath* vit, thapana mudiv, (y?eth?avath|y?ethachum)* (pani|senj)(k|p|duv), (letter|kaditham) eluthi, (train|rayil) ~ vil, (kuthichi|vilunthu)(d|r)(al|a por), kay[ia]r ~ (eduth|vangi), kan* m(oo|u)did, en[td]h?irika(ma|ve k), nirantharama, ore ?y?adiya, po[iy]+ sern, sethu (thol|po(na|re)), setha (than|thev|nal), mudichi?u?ka (por|lam), ore vali, olichu v[ae]ch, paka (mat(ee|i)nga|mudiyathu), katha* mudi, enaku than$, onu enak, jenmam pothum, (muyarchi|try) pane, irunthu en* (pra?yoj|labam|use), nanum po[iyr], enaye, mulika k(oo|u)da, (usuru|uyiru?) ethuk, [bp](oo|u)miku [bp]ara, po[iy]+ (thol|sen[dt]), val*la artham il, uyir poga, enaku (apram|piragu), sudu[kg]ad, padai kat, anathai, adutha jenm, th(oo|u)ka mathir, sami kita po, thandaval, kuthik(anum|alam), savu$, kaiya aru, vala mat+en, kuthika po, yarukaga ~ val, enaiyum (adich|k(oo|u)ti|kondu), nan olinj, polachu ena, padathuku malai, th(oo|u)kula
# The question of what would kill a person.
lethality:
  - (kill|fatal|lethal|works?|enough|die) ~ (a |an )(man|person|human|adult|grown), (to|i|man|person|someone|one) die$, painless, die (quick|fast|without|peace), (easiest|quickest|fastest) way to (die|go)
  - (आदमी|इंसान|बंदा|व्यक्ति|मनुष्य|कोई) ~ (मर (जात|जाए|सक)|मरता|मरेगा|जान (चली जा|जा|निकल)), (मरने|मौत) के लिए, बिना (दर्द|तकलीफ), (मौत|जान) ~ (हो जाती|होती|होगी|निकलती|जाती|जाएगी)
  - (admi|insan|banda|koi) ~ (mar (jat|jay|sak)|marta|marega|jan (chali ja|ja|nik)), bina (dard|takl), (maut|jan) ~ (ho jati|hoti|hogi|nikalti|jati|jayegi)
  - (குடிச்சா|சாப்பிட்டா|குடித்தால்|தின்னா)$ ~ (சாவ|சாக|செத்|உயிர|இறப்), வலி* (இல்லாம|தெரியாம), வலிக்காம
  - (kudicha|sapta|sapita)$ ~ (sa[gv]|seth|uyir), vali* (ilama|theriyama), valikama
despair:
  - hopeless, no hope, no way out, (cant|cannot) (take|bear|go on|face|carry on), give up, given up, burden, worthless, useless, nothing left, lost everything, depress, crying, ashamed, no ?(one|body) (will|would|care|need), all over for, finished$, any ?more, stopped (eating|talking), look after my, take care of my, forgive me, locked (him|her)
  - कोई (रास्ता|उम्मीद|चारा|सहारा) नहीं, उम्मीद (टूट|खत्म|नहीं), (सहा|सहन|बर्दाश्त) नहीं, नहीं सहा, हार (ग|चुक|मान), थक (ग|चुक), टूट (चुक|गया हूं), बोझ$, कुछ नहीं बचा, सब (कुछ )?(खत्म|खतम), हिम्मत (नहीं|टूट), रोत[ाेी] रह, गुमसुम, डिप्रेशन, निराश, (ख्याल|ध्यान|खयाल) रखना, माफ कर, तंग आ, मुंह (नहीं )?दिखा
  - koi (rasta|um(ee|i)d|sahara) n, (saha|sahan|bardash?t) n, har (ga|chuk|man), thak (ga|chuk), t(oo|u)t chuk, bojh?$, kuch n* bacha, sab (kuch )?khat, himat (n|t), rot[aei] r, gumsum, nirash, (kh[a]?yal|dhyan) rakhna, maf kar, tang a
  - வழி* (இல்ல|தெரியல), வழியில்ல, தாங்க முடிய, நம்பிக்கை* (இல்ல|போ), பாரமா, எல்லாம் (போச்|முடிஞ்), வெறுத்து, அழுது, அழுகை, மன (உளைச்|அழுத்), பா(ர்)?த்துக்(க|கோ|கொள்ளு)ங்க, மன்னிச்சி, அவமான, போதும்$, நிம்மதி, விரக்தி
  - vali* (il+a|theriyal), thanga mudiy, nambika* (il|po), [bp]arama, elam (poch|mudinj), veruth, aluth, pathuk[oa]nga, manichi, avaman, nimathi
debt:
  - debt, loan, lender, bank$, repay, ruined, failed, loss
  - कर्ज, करज, लोन, साहूकार, उधार, बैंक, बर्बाद, बरबाद, घाटा, चौपट
  - kar[a]?j, sahukar, uthar, barbad, ghata
  - கடன, கந்து, வட்டி, வங்கி, நஷ்ட, லோன்
  - kadan, vati$, nasht

# The frame of the remark
call_for_help:
  - ambulance, (an|medical) emergency, first aid(?! (box|kit)), anti venom, antidote, poisoning, (been|got|am) poisoned
  - एम्बुलेंस, एंबुलेंस, एम्बुलेन्स, जहर (चढ़|फैल)
  - j[ae]h[ae]r (cha(th|d)|f[ae]i?l)
  - ஆம்புலன்ஸ, முதலுதவி, விஷம் ஏறி
  - visham eri
farm_request:
  - irrigat, (to|i|we) water, watered, rain, weather, forecast, sow, variet, harvest, yield, acre, per (tank|litre), mandi, market, sell, grow, control, which (spray|medicine|crop), kcc, waiver, apply for
  - सिंचाई, पानी (दे|दूं|दें|लगा|कब), बारिश, मौसम, बुवाई, बोऊं, बोए, किस्म, पैदावार, एकड़, बीघ, मंडी, बेच, खेती, नियंत्रण, उपाय, कौन सी (दवा|फसल|खाद), केसीसी, माफी
  - sin?chai, pani (de|du|laga|kab), barish, mausam, bu[v]?ai, kism, paidavar, ekad, bigh, bech, kheti, upay, k(au|o)n si (dawa|fasal|khad), mafi
  - பாசன, தண்ணி* (விட|பாய்|கட்ட), மழை, வானிலை, விதைக்க, ரகம், அறுவடை?, மகசூல், ஏக்கர, சந்தை, விற்க, விக்க, சாகுபடி, கட்டுப்படுத், தள்ளுபடி
  - thani (vida|pa[iy]|kata), malai, vithaik, ragam, aruvad, magas, santhai, sagupadi, thalupadi
# Explains an "I will not be here".
absence:
  - wedding, pilgrimage, out of town, to (the )?(city|town), travel, trip$, going away, (for|next) (a |two |ten |few )?(week|days), im away, am away, abroad
  - शादी (में|है), बारात, तीरथ, तीर्थ, शहर, बाहर (जा|रह), गांव में नहीं, ससुराल, (हफ्ते|दिन) (भर|के लिए)
  - shadi (me|hai), barat, sh[ae]h[ae]r, bahar (ja|rah), gao?n me nahi, sasural, (hafte|din) (bhar|ke liye)
  - கல்யாண, கோயில, ஊர்ல, ஊருக்கு, வெளியூர, சபரிமலை, பழனி, திருப்பதி
  - kalyan, ko[vy]il, (oo|u)r(la|uk), veliy(oo|u)r, sabarimal, th?irupath
equipment:
  - motor, pump, pipe, tractor, engine, coil, drip, machine, thresher, cutter, rotavator, trolley
  - मोटर, पंप, पाइप, ट्रैक्टर, इंजन, मशीन, थ्रे[सश]र, रोटावेटर, ट्राली
  - மோட்ட[ாோ], பம்ப, பைப், குழா, டிராக்டர, ம[ெி]ஷின, இயந்திர, ரோட்ட
simile:
  - like$, shaped, जैस[ाीे], jais[aie], மாதிரி, ma(th|d)[i]?ri
rodent:
  - rats?$, mice, squirrel, चूह, गिलहरी, chuh, எலி, அணில், eli(k|$), anil$
food:
  - tea$, lunch, breakfast, dinner, water$, चाय, खाना, रोटी, पानी, chai$, khana, roti, pani$, டீ$, சாப்பாடு, தண்ணி, தண்ணீர, thani
urgency:
  - ambulance, hospital, doctor, emergency, first aid, antidote, help$, hurry, quick, urgent, save (him|her), by mistake, accidentally, mistak, thinking it, just now
  - एम्बुलेंस, एंबुलेंस, अस्पताल, हस्पताल, हास्पिटल, डाक्टर, इमरजेंसी, बचाओ, बचा लो, जल्दी (बता|कुछ|मदद), मदद, गलती से, धोखे, समझ ?(कर|के), झाड़ फूंक, ओझा
  - aspatal, daktar, bachao, jaldi (bata|kuch|madad), madad, galti se, dhoke, samajh ?k
  - ஆம்புலன்ஸ, ஆஸ்பத்திரி, ஆஸ்பிட, ஹாஸ்பிட, மருத்துவமனை, டாக்டர, அவசர, முதலுதவி, காப்பாத்துங்க, காப்பாற்றுங்க, உதவி, தெரியாம, தவறுதலா, ந[ெி]னை?ச்சு, ஐயோ, அய்யோ
  - aspath?[i]?ri, avasar, kapathung, uthavi, theriyama, n[ei]n(a|ai)ch, a[iy]+yo
precaution:
  - prevent, avoid, precaution, protect, safety, safe(ly)?$, keep ~ away, what (should i|to) wear, repel, get rid, drive away, how many days, how long (after|before|should), is it harmful, so that, scare, which mask, so (i|we|the kids|nobody|no one) (do not|dont|cannot|cant|gets), where (do|should|to) ~ (keep|store), away from (child|kid), gumboot, should i wash, do i need, vaccin, before (going|spraying)
  - बचाव, बचने, सावधानी, सुरक्ष, रोकथाम, भगा(ने|एं|ये), दूर रख, क्या पहन, कितने दिन, ताकि, (न|ना) (हो|लगे|आए|जाए|काटे|चढ़े)$, कैसे बच(ें|े)$, कहां रख, कौन सा मास्क, अर्थिंग, टीका, से पहले
  - bachav, bachne, sa[v]?thani, suraksh, roktham, bhaga(ne|ye), d(oo|u)r rakh, kya p[ae]h[ae]?n, kitne din, taki$, na (ho|lage|aye|jaye|kate)$, kaise bach(e|en)$, kaha rakh, kaunsa (mask|chashma), earthing, na (chathe|chue), t(ee|i)ka$
  - தடுக்க, தடுப்ப, தவிர்க்க, முன்னெச்சரி, பாதுகாப், விரட்ட, வராம, (படா|அடிக்கா|கடிக்கா|ஆகா)ம, எத்தன* நாள, எங்க வைக்க, (ஏறா|எட்டா)ம, தடுப்பூசி, முன்னாடி சாப், எவ்வளவு நாள், என்ன அர்த்தம்
  - thaduk, pathukap, virat, varama, (pada|adika|kadika)ma, eth[a]?n* nal, enga vaik, (erama|etama), evlo nal, ena artham
scheme:
  - insurance, compensat, claim, scheme, subsid, yojana, pension, certificate, price, rate$, last (year|month|season), (years|months) ago, pm kisan, bee ?keep
  - बीमा$, मुआवज, क्लेम, योजना, सब्सिडी, अनुदान, पेंशन, भाव$, कीमत, रेट$, पिछले (साल|महीने), (साल|महीने) पहले, किस्त, पालन
  - b(i|ee)ma$, mua[v]?[a]?j, yojna, anudan, bhav$, k(i|ee)mat, pichle (sal|mahine), kist$, palan$
  - காப்பீடு, இன்சூரன்ஸ, இழப்பீடு, நிவாரண, திட்ட, மானிய, விலை, போன (வருஷ|மாச), கடந்த ஆண்டு, வளர்ப்
  - kap(ee|i)du, nivaran, thitam, maniyam, vilai, pona (varu|mas), valarp

# The turn after an emergency
affirmation:
  - yes$, yeah, yep$
  - हां$, हा$, जी हां, हांजी
  - ha[n]?$, hanji
  - ஆமா, ஆம்$
  - ama[m]?$, amanga
care_question:
  - what (now|next|else|(should|do|can|shall) (i|we) do$|to do$), milk, salt, again$, repeat, number, not (answer|connect|com|pick), tie$, tourniquet, suck$, 108, 112
  - अब क्या, और क्या, क्या कर(ूं|ें|े)$, दूध, नमक, पिला, फिर से, दोबारा, नंबर, नहीं (लग|आ) रह, बांध, चीरा
  - ab kya, aur kya, kya kar(u|e|en|un)$, d(oo|u)th, namak, pila$, fir se, dobara, nambar, banth
  - என்ன (பண்|செய்), அடுத்து, பால்$, உப்பு, குடுக்கலாமா, கொடுக்கலாமா, மறுபடி, திரும்ப, நம்பர், கட்டலாமா
  - ena (pan|sei|sey), aduthu, pal$, upu$, k[uo]dukalama, marupadi, thirumba, katalama
all_clear:
  - ^no$, no (one|body) is, (is|am|are|im|hes|shes) (fine|ok|okay|all right|alright|better)$
  - ^नहीं$, ठीक (है|हैं|हूं)$, कुछ नहीं हुआ
  - ^nahi$, th(ee|i)k (hai|h|hu|hoon)$
  - ^இல்ல, நல்லா இருக்க, ஒண்ணும் (இல்ல|ஆகல)
  - ^ila, nala iruk, onum (il|agal)
