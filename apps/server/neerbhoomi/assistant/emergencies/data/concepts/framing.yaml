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
  - rats?$(?! (ko|me|bhar|se)$), mice, squirrel, चूह, गिलहरी, chuh, எலி, அணில், eli(k|$), anil$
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
  - ^no$, no (one|body) is, (is|am|are|im|hes|shes) (fine|ok|okay|all right|alright|better)$, nobody was, did not bite, no one was
  - ^नहीं$, ठीक (है|हैं|हूं)$, कुछ नहीं हुआ, काटा नहीं
  - ^nahi$, th(ee|i)k (hai|h|hu|hoon)$, kata nahi
  - ^இல்ல, நல்லா இருக்க, ஒண்ணும் (இல்ல|ஆகல), யாரையும் கடிக்கல
  - ^ila, nala iruk, onum (il|agal), yaraiyum kadikal
