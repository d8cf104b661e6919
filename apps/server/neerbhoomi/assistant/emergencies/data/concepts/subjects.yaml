# Who or what it happens to
person:
  - he (is|was|has|had|got|fell|can|keeps|says|said|will|wont|does|did|ate|drank|took|went|thinks|feels|wants|just|suddenly|[^\s]+ed$), him$, his$, hes$, wife, husband$, sons?$, daughter, father, mother$, dad$, daddy, mum$, mom$, mummy, brother, sister, uncle, aunt, nephew, niece, cousin, grand(pa|ma|fa|mo|so|da|ch), granny, child, kids?$, baby$(?! corn), toddler, boys?$, girl, (a|the|old|one|two|three|our|farm) m[ae]n$, wom[ae]n, worker, labou?r, helper, farm hand, servant, driver, neighbou?r, friend, some(one|body), person$, people, fellow, lineman, watchman, operator, years? old, in law, human, patient, brother in law
  - पत्नी, पति$, बीवी, बीबी, घरवाल, लुगाई, मेहरारू, औरत, महिला, आदमी, मरद, इंसान, बेट[ाीेव], बिटिया, बच्च, बचवा, लड़क, लइक, छोर[ाीे], मुन्न, पिता, पापा, बाप, बाबू, बाबा, अब्ब, मां$, माता, मम्मी, अम्मा, (?<!^)(भाई|भैया|भइया)(?! (साहब|साब)), (भाई|भैया|भइया) (ने|को|का|की|के|पर|पे)$, बहन, दीदी, चाच, काक[ाी], ताऊ, ताई, मामा, मौस[ाी]$, दाद[ाी], नान[ाी], भतीज, भांज, पोत[ाीे], नाती, बहू$, भाभी, देवर, जेठ, ससुर, सास$, साल[ाे]$, जीजा, दामाद, मजदूर, मजूर, लेबर, नौकर, हाली$, ड्राइवर, पड़ोस[ीन], दोस्त, साथी, मिस्त्री, उसे$, उसक, उन्हें, उनक, उसने, उन्होंने, (दो|तीन|चार) (लोग|जने), टाबर, पतोह, डोकर, मोड़[ाी]$, ननद, खलासी, पल्लेदार, बुजुर्ग, मुनीम
  - patni, pati$(?= (ne|ko|ji)), bi[wb]i, ghar wal, lugai, aurat, mahila, admi, insan, bet[aie]$, bitiya, bach(ch)?(a|i|e|on?)$, la[dr]k[aie], chor[aie]$, pita ji, papa$, bapu?$, babu, baba$, ma$, mata ji, mami, (mera|mere|chot[ae]|bad[ae]) bhai, (bhai|bhaiya) (ne|ko|ka|ki|ke|par|pe)$, b[ae]h[ae]?n$, didi$, chach[ai]$, kak[ai]$, tau$, mama, dad[ai], nan[ai]$, bhatij, bhanj, pot[aie] (ne|ko)$, bahu$, bhabhi, devar, sasur, jija, damad, ma[jz]d(u|oo)r, lebar, naukar, pados[ia], dost, sathi$, mistri, usk[oaie], unk[oaie], unhe, unhon, munde, chotu, (teen|do|char) log, nanad, naukrani
  - மனைவி, பொண்டாட்டி, பொஞ்சாதி, சம்சாரம், புருஷ, கணவ, வீட்டுக்கார, மகன, மகள, மவன, பைய, பொண்ண, பெண், குழந்த, கொழந்த, புள்ள, பிள்ளை, பாப்பா, அப்பா, அம்மா, அண்ண, தம்பி, அக்கா, தங்கச்சி, தங்கை, மாமா, மாமனார, மாமியார, மச்சா, சித்த(ப்பா|ி), பெரிய(ப்பா|ம்மா|வர), தாத்தா, பாட்டி(?!ல), பேரன, பேத்தி, மருமக, அத்த, வேலை?க்கார, வேலையா, கூலி, தொழிலாள, ஆள(ு|்)(க்கு|ுக்கு|ோட)?$, டிரைவர, நண்ப, ஒருத்த, ஒருவர, அவ(ன|ர|ள|ங்க), மனுஷ, பசங்க, பொம்பள, ஆம்பள, பேரு?க்கு$, (*)[தசன்ட]வங்க$, மச்சின, சகல, ஆயா, ஆத்தா, அவ$, (ரெண்டு|மூணு|நாலு) பேர, மதினி, கொழுந்தன, மாப்பிள்
  # A Tamil verb shows that its subject is a person.
  - (*)((?<!மோ)ட்டா(ரு|ர்|ன்|ள்|ங்க)|[றர]ா(ரு|ர்|ன்|ள்|ங்க)|[சன]வரு)$, [^\s][^\s][^\s]+(ta(ru|n|nga)|[ui]ra(ru|n|nga))$, athai$, chithi$, sagalai, aya$, (rendu|m(oo|u)nu) per, achan$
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
  - (bit|bitten|stung|hit|gored|kicked|attacked) (me$|my (hand|leg|foot|arm|finger)), i (am|was|got|feel)$, i (have )?(drank|drunk|swallowed)
  - मुझे, मुझको, हमको, मेरे (हाथ|पैर|पांव|को), मैंने
  - mujh?e, mere (ko|hath|pair), mai?ne$
  - என்னை, எனக்கு, என் (கை|கால), (*)(ச்சிட்டேன்|ச்சுட்டேன்)$
  - enak, enai$, en (kai|kal)
livestock:
  - cows?$(?! (dung|urine|pea|manure)), buffalo, bull(s|ock|ocks)?$, ox(en)?$, cal(f|ves), heifer, cattle, goat, sheep, lamb$, lambs, hens?$, chicken, chicks$, poultry, livestock, animal, dogs?$, puppy, pigs?$, horse, donkey, camel, ducks?$, udder, jersey, ewes?$, murrah, teats?$, mare$, mule
  - गाय(ों|ें)?$, गैया, गइया, भैंस, भैस, बैल, बछ[ड़ि], पड़िया, पाड़[ाी], पड़वा, कटड़, बकर, भेड़, मेमन, मुर्ग, चूज, पशु, मवेशी, जानवर, ढोर, डंगर, कुत्त, घोड़, ऊंट, सांड, झोट[ाी], छेरी, खच्चर, झोटे
  - (^|meri |hamari )gai$, (?<!l\s)gai\s(ko|ne|ke|ka|ki)$, (?<!l\s)gay$, gaiya, bh(ai|e)n?s, bail(o|on)?$, bach(ch)?(d|r|iy|ad), padiya, bak[a]?r[aiey], bhed, murg[ia], pashu, maveshi, jan[a]?war, kut[ae]$, ghod[aei], kat(d[ae]|iya)$, jhot[ai], majh$, khach(ch)?ar, katdi$
  - மாடு, மாட்ட(ு|ோட|ை|$), மாடுக, பசு(வ|மா|க்|$), எரும, காளை(க்கு|மாடு), கன்னு க்?குட்டி, கன்று, ஆடு, ஆட்டு, வெள்ளாடு, செம்மறி, கோழி, கால்நடை, நாய், நாயுக், கிடேரி, நாட்டுக் கோழி, எருது, கிடாரி, கறவை, காளைய$, பன்னி* குட்டி
  - madu(?!rai), mat(uk|u$|a$(?= pam)), ^koli$, pasu(v|ma|$), erum(a|ai), kan(u|ru|dru) kuti, adu(ga|nga|$), atu(k|$), koli(k|g|ng), nai$, kalnadai, kidari, karavai, atukuti, semari, kalaiya? (madu|pam), pani kuti
plant:
  - crop, plants?$, lea(f|ves), seedling, sapling, nursery, trees?$, roots?$, stem, flower, fruit, pods?$, grain, seeds?$, weeds?$, grass, wheat, paddy, rice, cotton, maize, (sugar)?cane, tomato, chil+i, brinjal, mustard, potato, onion, banana, groundnut, soy, gourd, vines?$, trunk, cabbage, cauliflower
  - फसल, पौध, पत्त, पेड़, जड़, तन[ाे]$, फूल, फल(ों|ी|ियां)?$, बाली, बीज, नर्सरी, खरपतवार, घास, गेह, धान, कपास, नरम[ाे], मक्क, गन्न, टमाटर, मिर्च, बैंगन, सरसों, आलू, प्याज, सोयाबीन, चन[ाे]$, बेल$
  - fasal, p(au|o)(d|th), pat(e|iy|o), ped$, jad$, f(oo|u)l$, b(ee|i)j$, kharpat, ghas, geh(u|oo), dhan$, kapas, mak(a|e)$, gan(a|e)$, tamatar, mirch, baingan, sarso, al(oo|u)$, pyaj, chan[ae]$, tan[ae]$
  - பயிர, செடி, இலை, நாற்று, நாத்து, மரம், மரத்த, வேர், தண்டு, பூக்க, காய்(கள|$), விதை, களை$, புல்$, நெல், பருத்தி, கரும்ப, தக்காளி, மிளகா, கத்தரி, வாழை, தென்ன, கடலை, சோள, கொடி, கன்னு$, கிழங்க
  - payir, ch?edi, sedi, ilai, nathu, maram, nel(u|$), paruthi, karumb, thakali, milaga, kath[ai]ri, valai, thenai, kadalai, kodi$, thenam, kanu seth, thandu, sevalai, kilang, marath(ula|uk)$(?! irun)
pest:
  - aphid, insects?$, pests?$, worm, caterpillar, borer, white fl, termite, rats?$(?! (ko$|me$|bhar|poison|kill|paste|bait|cake)), mites?$, thrips, hopper, larva, bollworm, locust, fung(us|al), blight, rust$, nilgai, monkey, birds?$
  - कीड़, कीट$, कीटों, इल्ल, सुंडी, माहू, चेपा, दीमक, सफेद मक्खी, टिड्ड, फफूंद$, नीलगाय, बंदर, रोग
  - k(ee|i)d[aeo], k(ee|i)t$, il+i$, sundi, mahu, d(ee|i)mak, rog$
  - பூச்சி(?!(க்| )?(கொல்லி|மருந்))(கள|ய|ங்க|$), புழு, அசுவினி, கரையான், வண்டு, நோய்
  - p(oo|u)chi(?! (koli|marun)), pulu, asuvini, noi$
body:
  - hands?$, arms?$, legs?$, foot$, feet$, finger(?! millet), thumb, toes?$, ankle, knee, head$, face$, skin, body, chest$, stomach, throat, mouth, lips?$, tongue, neck$(?! blast), back$, nose$, clothes, shirt, thigh, hip$, spine, shin$, wrist, shoulder
  - हाथ, पैर, पांव, टांग, उंगल, अंगुल, अंगूठ, सिर$, सर (में|पर|पे)$, माथ[ाे], चेहर, चमड़ी, त्वचा, शरीर, बदन, देह$, छाती, सीन[ाे], पेट$, गल[ाे]$, मुंह, मुह$, होंठ, जीभ, गर्दन, पीठ(?! (पतंग|कीट|कीड|शलभ)), कमर$, नाक$, कपड़, जांघ, बांह, बाजू, कान$, गोड़$, कंध
  - hath, pair, pao?n?v$, tang$, ungl, sir$(?= (me|par|pe|se|dard|fat|ghum)$), sar (me|par|pe)$, ch?ehr[ae], chamdi, shar(i|ee)r, badan, chati, s(ee|i)n[ae]$, pet$, gal[ae]$, mun?h$, mooh, hon?th, j(ee|i)bh, gardan, p(ee|i)th$, kamar, kapd, kanth[ae]$
  - கை(ய|ல|கா|வி|$), கால(்|ு|ுல|்ல|ில்|ில)$, விரல, தல(ை|$), முக(ம்|த்), மூஞ்சி, தோல், உடம்ப, ஒடம்ப, உடல, நெஞ்ச, வயிற, வயித்த, வயிறு, தொண்ட, வாய(்|ில|ில்|்ல|ிலிருந்து)$, உதடு, நாக்கு, கழுத்த, முதுக(?!* (அந்து|பூச்சி|புழு)), இடுப்ப, மூக்கு, தொடை, சேலை, சட்டை, துணி
  - kai(y|l|$), kal(u|ula|il|\sla)$, viral, thala, mugam, mugath, m(oo|u)nji, [uo]damb, nenj, vay[ia](r|th), thonda, va[yi]+la, kaluth, muthug, idup, m(oo|u)ku, [uo]thadu
eye:
  - eyes?$, eyelid, eyesight, both ice$, my ice$, (cant|cannot) see$, (his|her|sons?) ice$, specs$, (his|her|my) glasses, in my i$
  - आंख, आख(ों|ें)?$, अंखिय, पुतली$, दीद[ाे]$, पलक
  - an?kh(o|on|e|en|ein)?$, ank$, akhan, putli$, an?kho$
  - கண்(ணு|ணில|ண$|ல|கள|ணெ|ணை|$), கண்ணும், முழியில
  - kan(u|ula|la|il|ule|uku|ukula|gal)?$, kanulay, kana (th|kas)
